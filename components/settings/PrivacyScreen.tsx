import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { GroupCaption, SectionHeading } from '@/components/ui/SectionHeading';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';

import { PRIVACY_SECTIONS } from './privacyStatements';

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <Text role="heading" variant="headline">
        What leaves this phone
      </Text>
      <Text isSecondary>Doseleaf has no account, ads or tracking, and never sells your data.</Text>
      {PRIVACY_SECTIONS.map(({ caption, statements }) => (
        <Fragment key={caption}>
          <GroupCaption title={caption} />
          <RowGroup>
            {statements.map(({ icon, title, text }) => (
              <View key={title} style={styles.statement}>
                <SectionHeading icon={icon} title={title} />
                <Text variant="small" isSecondary>
                  {text}
                </Text>
              </View>
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
