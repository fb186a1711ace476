import type { ReactNode } from 'react';
import { play, playing, SCENARIOS, type Subject } from './scenario';

const SUBJECTS = Object.keys(SCENARIOS) as Subject[];

export function PhoneFrame(): ReactNode {
  return (
    <main id="phone-frame">
      <iframe title="Lorg" src={location.href} />
      <aside>
        <h1>Lorg preview</h1>
        {SUBJECTS.map((subject) => (
          <label key={subject}>
            {subject}
            <select
              defaultValue={playing(subject)}
              onChange={(event) => play(subject, event.target.value)}
            >
              {SCENARIOS[subject].map((choice) => (
                <option key={choice}>{choice}</option>
              ))}
            </select>
          </label>
        ))}
        <button onClick={() => location.reload()}>Restart the app</button>
      </aside>
    </main>
  );
}
