import { useState } from 'react';

import type { ReportLink } from '../../domain/report/report-model';
import { useServices } from '../../services/services-context';
import { Card } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';

/** A failure shows in the row itself, because a sheet would cover a snackbar. */
export function OfficialLinkCard({ link }: { link: ReportLink }) {
  const services = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function openLink() {
    setHasFailed(false);
    services.openExternalUrl(link.href).catch(() => setHasFailed(true));
  }

  return (
    <Card>
      <LinkRow
        isExternal
        label={link.label}
        subtitle={hasFailed ? 'Couldn’t open a browser' : null}
        onPress={openLink}
      />
    </Card>
  );
}
