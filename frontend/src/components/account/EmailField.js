import Field from '../base/Field';

export default function EmailField(props) {
  return (
    <Field
      label="E-mail address"
      icon="envelope"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
