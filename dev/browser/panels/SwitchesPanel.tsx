import {useSyncExternalStore} from 'react';
import {SWITCH_LABELS, switches, type SwitchName} from '../switches';

function Toggle({name}: {name: SwitchName}) {
  const on = useSyncExternalStore(switches.subscribe, () =>
    switches.isOn(name),
  );
  return (
    <label>
      <input
        type="checkbox"
        checked={on}
        onChange={event => switches.set(name, event.target.checked)}
      />
      {SWITCH_LABELS[name]}
    </label>
  );
}

export function SwitchesPanel() {
  return (
    <section className="panel" aria-label="Switches">
      <h2>Switches</h2>
      {(Object.keys(SWITCH_LABELS) as SwitchName[]).map(name => (
        <Toggle key={name} name={name} />
      ))}
      <button onClick={() => location.reload()}>Restart the app</button>
    </section>
  );
}
