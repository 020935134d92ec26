import Field from "./Field";
import SegmentedControl from "./SegmentedControl";

export default function SegmentedField({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <SegmentedControl label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
