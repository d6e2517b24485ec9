import { Image } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

interface PhotoPreviewProps {
  uri: string;
  onRetake(): void;
  onConfirm(): void;
}

/** Nothing is uploaded until the user confirms the photo. */
export function PhotoPreview({ uri, onRetake, onConfirm }: PhotoPreviewProps) {
  const styles = useStyles();
  const footer = (
    <ButtonRow>
      <Button label="Retake" variant="outline" onPress={onRetake} />
      <Button label="Use this photo" onPress={onConfirm} />
    </ButtonRow>
  );
  return (
    <Screen title="Your photo" footer={footer}>
      <Image
        accessible
        aria-label="The photo of the label"
        source={{ uri }}
        resizeMode="contain"
        style={styles.photo}
      />
      <Text role="heading" variant="heading" isCentered>
        Can you read the name?
      </Text>
      <Text variant="small" isSecondary isCentered>
        We read the photo and don’t keep it.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: {
    flexGrow: 1,
    width: '100%',
    minHeight: 200,
    borderRadius: radius.lg,
    backgroundColor: colors.camera,
  },
}));
