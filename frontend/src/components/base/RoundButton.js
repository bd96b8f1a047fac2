import { themedStyles } from '../../theme/ThemeContext';
import { radius, shadows, TOUCH_TARGET } from '../../theme/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

const TONES = { header: 'onHeader', bare: 'onHeader', floating: 'ink', plain: 'inkSoft' };

export default function RoundButton({ icon, kind = 'plain', style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...rest}>
      <Icon name={icon} tone={TONES[kind]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  header: { backgroundColor: palette.headerControl },
  floating: { backgroundColor: palette.card, ...shadows.floating },
}));
