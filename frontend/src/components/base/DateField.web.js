import { View } from 'react-native';

import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { TOUCH_TARGET } from '../../theme/tokens';
import { inputBox, inputText } from './input-box';
import Labelled from './Labelled';

const MINUTE_MS = 60_000;

const asLocalText = (date) =>
  new Date(date - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 'yyyy-mm-ddThh:mm'.length);

export default function DateField({ label, value, error, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Labelled label={label} error={error}>
      <View style={styles.box}>
        <input
          type="datetime-local"
          aria-label={label}
          defaultValue={Number.isNaN(value.getTime()) ? '' : asLocalText(value)}
          onChange={(event) => onChange(new Date(event.target.value))}
          style={{ ...BARE_INPUT, ...inputText(palette), colorScheme: palette.isNight ? 'dark' : 'light' }}
        />
      </View>
    </Labelled>
  );
}

const BARE_INPUT = { flex: 1, minWidth: 0, height: TOUCH_TARGET, border: 0, background: 'none' };

const useStyles = themedStyles((palette) => ({ box: inputBox(palette) }));
