import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';

import { formatDateAndClock } from '../../services/dates';
import { themedStyles, usePalette } from '../../theme/ThemeContext';
import { inputBox } from './input-box';
import Labelled from './Labelled';
import Touchable from './Touchable';
import AppText from './AppText';

// Android has no picker for both at once, so the time follows the date.
function askOnAndroid(value, onChange) {
  const askTime = (_, day) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (__, at) => onChange(at) });
  DateTimePickerAndroid.open({ mode: 'date', value, maximumDate: new Date(), onValueChange: askTime });
}

export default function DateField({ label, value, error, onChange }) {
  const styles = useStyles();
  const { isNight } = usePalette();
  const shown = formatDateAndClock(value);
  return (
    <Labelled label={label} error={error}>
      {Platform.OS === 'android' ? (
        <Touchable
          label={`${label}, ${shown}`}
          onPress={() => askOnAndroid(value, onChange)}
          style={styles.box}
        >
          <AppText>{shown}</AppText>
        </Touchable>
      ) : (
        <View style={styles.box}>
          <DateTimePicker
            accessibilityLabel={label}
            mode="datetime"
            display="compact"
            themeVariant={isNight ? 'dark' : 'light'}
            value={value}
            onValueChange={(_, at) => onChange(at)}
          />
        </View>
      )}
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({ box: inputBox(palette) }));
