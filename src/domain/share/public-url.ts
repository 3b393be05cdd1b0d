/** At least two labels and an alphabetic last one, which excludes every spelling of an IP address. */
const DOMAIN_NAME_PATTERN = /^([a-z\d_-]+\.)+[a-z][a-z\d-]*$/;
const LOCAL_SUFFIX_PATTERN = /\.(localhost|localdomain|local|internal|intranet|lan|home|corp|private|arpa)$/;

/** Returns whether the app may request `url`: https, a public domain name, the default port and no credentials. */
export function isPublicHttpsUrl({ protocol, hostname, port, username, password }: URL): boolean {
  return (
    protocol === 'https:' &&
    port + username + password === '' &&
    DOMAIN_NAME_PATTERN.test(hostname) &&
    !LOCAL_SUFFIX_PATTERN.test(hostname)
  );
}
