import { themedStyles } from '../../theme/ThemeContext';
import { corner, lift, TOUCH_TARGET } from '../../theme/tokens';
import Icon from './Icon';
import Tap from './Tap';

const TONES = { header: 'onHeader', bare: 'onHeader', floating: 'ink', plain: 'inkSoft' };

export default function RoundButton({ icon, kind = 'plain', style, ...rest }) {
  const styles = useStyles();
  return (
    <Tap style={[styles.button, styles[kind], style]} {...rest}>
      <Icon name={icon} tone={TONES[kind]} />
    </Tap>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  header: { backgroundColor: palette.headerControl },
  floating: { backgroundColor: palette.card, ...lift.floating },
}));
