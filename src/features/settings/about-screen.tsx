import Constants from 'expo-constants';
import { Fragment } from 'react';

import { DATA_CAVEAT } from '../../domain/data-sources';
import { joinDetails } from '../../domain/format';
import { Card, CardContent } from '../../ui/card';
import { GroupLabel } from '../../ui/headings';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';

const SECTIONS = [
  {
    title: 'Privacy',
    topics: [
      {
        title: 'No account, no ads, no tracking',
        text: 'The app has no server of its own, and never asks for your location.',
      },
      {
        title: 'What leaves this phone',
        text: 'What you search for, open or follow is sent to the public data services that answer it. Maps come from OpenFreeMap, and a link you share to the app may be fetched to find its address. Like any website, these services see your IP address.',
      },
      {
        title: 'What stays on this phone',
        text: 'Recent searches, starred places and downloaded reports. They are left out of backups, so starred places do not move to a new phone.',
      },
      {
        title: 'Where starred places show',
        text: 'In notifications, the widget, the app icon’s menu and your phone’s search. On an iPhone, a backup can include the three addresses on the widget.',
      },
    ],
  },
  {
    title: 'The data',
    topics: [
      { title: 'Records have limits', text: DATA_CAVEAT },
      {
        title: 'A report is not a verdict',
        text: 'A service request is someone’s complaint, not a finding. An open violation may already be repaired, and a problem nobody reported has no record. Visit, and ask questions before you sign.',
      },
    ],
  },
];

export function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen
      variant="plain"
      title="About and privacy"
      caption={joinDetails('City Address Report', version && `Version ${version}`)}
    >
      {SECTIONS.map(({ title, topics }) => (
        <Fragment key={title}>
          <GroupLabel title={title} />
          <Card>
            {topics.map((topic) => (
              <CardContent key={topic.title} accessible>
                <Text variant="bodyStrong">{topic.title}</Text>
                <Text color="secondary">{topic.text}</Text>
              </CardContent>
            ))}
          </Card>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
