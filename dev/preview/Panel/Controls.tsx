import type {Preview} from '../createPreview';
import type {Switch} from './Switches';

type SegmentedProps<Value> = {
  label: string;
  options: [Value, string][];
  defaultValue: NoInfer<Value>;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>(props: SegmentedProps<Value>) {
  const {label, options, defaultValue, onChange} = props;
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="segments">
        {options.map(([value, text]) => (
          <label key={text}>
            <input
              type="radio"
              name={label}
              defaultChecked={value === defaultValue}
              onChange={() => onChange(value)}
            />
            {text}
          </label>
        ))}
      </div>
    </fieldset>
  );
}

export function SwitchList({switches, preview}: {switches: Switch[]; preview: Preview}) {
  return (
    <div className="switches">
      {switches.map(({name, label, apply}) => (
        <label key={name}>
          <input
            type="checkbox"
            role="switch"
            name={name}
            onChange={event => apply(preview, event.target.checked)}
          />
          {label}
        </label>
      ))}
    </div>
  );
}
