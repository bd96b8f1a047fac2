import Field from '../base/Field';

export default function PasswordField({ isNew, ...props }) {
  return (
    <Field
      secret
      label="Password"
      icon="lock"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
