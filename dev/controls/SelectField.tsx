import union from 'lodash/union';
import type { ReactElement } from 'react';

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>): ReactElement {
  const { label, value, options, onChange } = props;

  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {union(options, [value]).map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
