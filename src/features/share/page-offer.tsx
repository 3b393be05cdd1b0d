import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { StyleSheet } from 'react-native';

import { LookupFrame, type LookupSource } from '../../components/lookup/lookup-frame';
import { getDisplayHost } from '../../domain/share/link';
import { createSearchText } from '../../domain/share/shared-text';
import { useIsOnline } from '../../hooks/use-is-online';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui/banner';
import { spacing } from '../../ui/theme';
import { readSharedPage, type PageReadFailure } from '../../use-cases/share/read-shared-page';
import { LocationResult } from './location-result';

const SEARCH_ADVICE = 'Copy the address from the listing and search for it.';

function describeFailure(failure: PageReadFailure, host: string): { title: string; subtitle: string } {
  switch (failure) {
    case 'blocked':
      return {
        title: 'The site blocks apps',
        subtitle: `${host} didn’t let the app read this page. ${SEARCH_ADVICE}`,
      };
    case 'refused':
      return {
        title: 'Can’t open this link',
        subtitle: `It doesn’t lead to a secure, public web page. ${SEARCH_ADVICE}`,
      };
    case 'noAddress':
      return {
        title: 'No address found',
        subtitle: `The page doesn’t state one street address. ${SEARCH_ADVICE}`,
      };
    case 'tooLarge':
      return { title: 'Page too large', subtitle: `Its first 1 MB has no address. ${SEARCH_ADVICE}` };
    case 'timeout':
      return { title: 'Couldn’t read the page', subtitle: `${host} didn’t answer in time.` };
    case 'error':
      return {
        title: 'Couldn’t read the page',
        subtitle: `${host} didn’t send it. The listing may be gone.`,
      };
  }
}

/** Offers to read the page behind `url`. Nothing is requested before the tap. */
export function PageOffer({ url, source }: { url: string; source: LookupSource }) {
  const { pageClient } = useServices();
  const isOnline = useIsOnline();
  const {
    data: result,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => readSharedPage(pageClient, url) });
  const host = getDisplayHost(new URL(url));

  if (result?.status === 'found') {
    const searchText = createSearchText({ text: source.text }, result.location);
    return <LocationResult location={result.location} source={{ ...source, searchText }} />;
  }
  if (!isOnline) {
    return (
      <LookupFrame
        title="You’re offline"
        subtitle={`This link has no address in it. Reconnect to get it from ${host}.`}
        source={source}
      />
    );
  }
  if (result) {
    const canRetry = result.status === 'timeout' || result.status === 'error';
    const action = canRetry ? { label: `Try ${host} again`, onPress: () => mutate() } : undefined;
    return <LookupFrame {...describeFailure(result.status, host)} action={action} source={source} />;
  }
  return (
    <LookupFrame
      title="One more step"
      subtitle="This link has no address in it, but its page may."
      action={{ label: `Get the address from ${host}`, isBusy: isPending, onPress: () => mutate() }}
      source={source}
    >
      <Banner
        icon={Eye}
        message={`${host}, and any site it forwards to, will see one visit from this phone, without cookies.`}
        style={styles.notice}
      />
    </LookupFrame>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
