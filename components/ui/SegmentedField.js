import Field from "./Field";
import SegmentBar from "./SegmentBar";

export default function SegmentedField({ options, value, onChange, ...fieldProps }) {
  return (
    <Field {...fieldProps}>
      <SegmentBar label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
