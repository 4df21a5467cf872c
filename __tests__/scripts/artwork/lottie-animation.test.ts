import { readFileSync } from 'node:fs';

import { createAnimation } from '@/scripts/artwork/lottie-animation';
import { POSES } from '@/scripts/artwork/mascot-poses';

describe('createAnimation', () => {
  it.each(Object.keys(POSES))('reproduces the committed %s animation', (name) => {
    const committedJson = readFileSync(`assets/animations/${name}.generated.json`, 'utf8');
    const animation = createAnimation(readFileSync('assets/mascot.svg', 'utf8'), POSES[name]);
    expect(JSON.stringify(animation)).toBe(committedJson.trim());
  });

  it('rejects a path with a relative command', () => {
    const svg = '<svg viewBox="0 0 9 9"><g id="body"><path d="M0 0l5 5"/></g></svg>';
    expect(() => createAnimation(svg, POSES.idle)).toThrow('other than M, L, C or Z');
  });
});
