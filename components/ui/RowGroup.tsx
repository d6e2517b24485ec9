import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
