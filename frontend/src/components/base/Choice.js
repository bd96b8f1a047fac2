import Icon from './Icon';
import ListRow from './ListRow';

const MARKS = {
  checkbox: { on: 'square-check', off: 'square' },
  radio: { on: 'circle-check', off: 'circle' },
};

export default function Choice({ role = 'checkbox', value, onChange, label, detail, icon }) {
  return (
    <ListRow
      role={role}
      aria-checked={value}
      icon={icon}
      label={label}
      detail={detail}
      onPress={() => onChange(!value)}
      trailing={
        <Icon
          name={MARKS[role][value ? 'on' : 'off']}
          solid={value}
          size={24}
          tone={value ? 'action' : 'outline'}
        />
      }
    />
  );
}
