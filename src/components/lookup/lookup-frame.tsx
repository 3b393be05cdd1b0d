import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSearchPath } from '../../domain/links';
import type { Action } from '../../ui/action';
import { Button } from '../../ui/button';
import { Card, CardContent } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';

const MAX_QUOTED_LENGTH = 400;
const MAX_QUOTED_LINE_COUNT = 3;

/** What another app sent: shared content, or the address of a lookup link. */
export interface LookupSource {
  label: string;
  text: string;
  /** What the search box starts with. */
  searchText: string;
}

interface LookupFrameProps {
  title: string;
  subtitle: string;
  caption?: string;
  source: LookupSource | null;
  /** Without it, the way to Search is the main button. */
  action?: Action & { isBusy?: boolean };
  children?: ReactNode;
}

/** Every state between another app and a report. Each one quotes its source and leads on to Search. */
export function LookupFrame({ source, action, children, ...titles }: LookupFrameProps) {
  return (
    <ScrollScreen variant="band" {...titles}>
      {source && (
        <>
          <GroupLabel title={source.label} />
          <Card>
            <CardContent>
              <Text selectable numberOfLines={MAX_QUOTED_LINE_COUNT}>
                {source.text.slice(0, MAX_QUOTED_LENGTH)}
              </Text>
            </CardContent>
          </Card>
        </>
      )}
      {children}
      <View style={styles.buttons}>
        {action && <Button {...action} />}
        <Button
          variant={action || children ? 'secondary' : 'primary'}
          icon={Search}
          label="Search instead"
          onPress={() => router.dismissTo(getSearchPath(source?.searchText))}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.lg },
});
