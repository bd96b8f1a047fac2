import Field from '../base/Field';

export default function NameField(props) {
  return (
    <Field
      label="Your name"
      icon="user"
      hint="The others in your trips see it on the map."
      autoComplete="name"
      {...props}
    />
  );
}
