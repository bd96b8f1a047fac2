import Field from '../base/Field';

export default function InviteField(props) {
  return (
    <Field
      label="Invite code"
      icon="ticket"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
