import { ActivityIndicator } from 'react-native';

import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/use-theme';

export function ExportProgress({ formatName }: { formatName: string }) {
  const { colors } = useTheme();
  return (
    <Card>
      <ListRow
        aria-live="polite"
        aria-busy
        leading={<ActivityIndicator color={colors.text} />}
        title={`Making the ${formatName}…`}
        subtitle="The share sheet opens next"
      />
    </Card>
  );
}

export function ExportFailure({ formatName }: { formatName: string }) {
  return (
    <Banner
      tone="hazard"
      title={`Couldn’t export the ${formatName}`}
      message="Check that this phone has free storage, then try again."
    />
  );
}
