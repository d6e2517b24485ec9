import Constants from 'expo-constants';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { openLink } from '@/services/openLink';

const SOURCES = [
  {
    name: 'openFDA',
    credit: 'Drug labels and recalls, from the U.S. Food and Drug Administration',
    url: 'https://open.fda.gov/',
  },
  {
    name: 'NIH DSLD',
    credit:
      'Supplement labels, from the Dietary Supplement Label Database of the National Institutes of Health',
    url: 'https://dsld.od.nih.gov/',
  },
  {
    name: 'PaddleOCR',
    credit: 'Reads the text in label photos. Used under the Apache License 2.0',
    url: 'https://github.com/PaddlePaddle/PaddleOCR',
  },
];

export function AboutScreen() {
  const openUrl = useAction(openLink);
  return (
    <Screen title="About">
      <View style={styles.identity}>
        <Image aria-hidden source={require('@/assets/icon.png')} style={styles.appIcon} />
        <Text role="heading" variant="headline">
          Doseleaf
        </Text>
        <Text variant="small" isSecondary>
          Version {Constants.expoConfig?.version}
        </Text>
      </View>

      <Notice title="Not medical advice">
        <Text variant="small">
          Doseleaf is educational and is not a medical device. It quotes official labels and
          compares ingredient names. It can’t tell you whether a product is right for you, and it
          doesn’t check for interactions. Ask a pharmacist or doctor.
        </Text>
        <Text variant="smallStrong">In an emergency, call 911.</Text>
      </Notice>

      <GroupCaption title="Sources" />
      <RowGroup>
        {SOURCES.map(({ name, credit, url }) => (
          <ListRow
            key={name}
            isStrong
            role="link"
            title={name}
            subtitle={credit}
            trailing={<Icon name="open-outline" size={20} />}
            onPress={() => openUrl.run(url)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" isSecondary>
        Makers write their own labels, and a record can be incomplete or out of date. The FDA and
        NIH don’t endorse Doseleaf.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  appIcon: { width: 80, height: 80, marginBottom: spacing.sm, borderRadius: radius.lg },
});
