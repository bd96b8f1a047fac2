import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../theme/tokens';
import Card from './Card';
import AppText from './AppText';

/** A grid of `{ label, value }`; falsy entries are left out. */
export default function FigureCards({ figures }) {
  return (
    <View style={styles.grid}>
      {figures.filter(Boolean).map(({ label, value }) => (
        <Card key={label} accessible aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="value" centered>
            {value}
          </AppText>
          <AppText variant="meta" tone="inkSoft" centered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.hair,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
});
