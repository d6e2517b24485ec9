import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { LabelRecord } from '@/domain/label';
import { SOURCE_NAMES } from '@/domain/labels/describeProduct';
import { useAction } from '@/hooks/useAction';
import { useFormatter } from '@/hooks/useClock';
import { openLink } from '@/services/openLink';

export function LabelFooter({ label }: { label: LabelRecord }) {
  const formatter = useFormatter();
  const openOfficialPage = useAction((services) => openLink(services, label.officialUrl));
  const effectiveDate =
    label.effectiveDate && formatter.formatDate(label.effectiveDate, 'withYear');
  const details = [
    ['Source', SOURCE_NAMES[label.source].full],
    ['Record ID', label.id],
    [label.kind === 'drug' ? 'Effective date' : 'Entered by NIH', effectiveDate ?? 'Not given'],
    ['Fetched', formatter.formatInstantDate(new Date(label.fetchedAt), 'withYear')],
  ];
  return (
    <>
      <Card>
        <Text role="heading" variant="heading">
          About this label
        </Text>
        {details.map(([name, value]) => (
          <View key={name} accessible style={styles.detail}>
            <Text variant="caption" isSecondary>
              {name}
            </Text>
            <Text variant="small" selectable>
              {value}
            </Text>
          </View>
        ))}
        <Button
          label="Open the official page"
          icon="open-outline"
          variant="outline"
          size="small"
          onPress={openOfficialPage.run}
        />
      </Card>
      <Notice message="Doseleaf is for education only and is not a medical device. Your package may differ from this label. Ask a pharmacist or doctor what is right for you." />
    </>
  );
}

const styles = StyleSheet.create({ detail: { gap: 2 } });
