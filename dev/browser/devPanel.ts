import { addHours } from 'date-fns/addHours';

import { appendStylesheet } from './phoneEmulation';
import type { FakeClock } from '../stand-ins/fakeClock';
import type { FakeNotifier } from '../stand-ins/fakeNotifier';
import type { FakeProductLookup } from '../stand-ins/fakeProductLookup';

interface DevPanelServices {
  clock: FakeClock;
  notifier: FakeNotifier;
  productLookup: FakeProductLookup;
}

const STYLESHEET = `
  #dev-panel { position: fixed; top: 16px; left: 16px; width: 220px; max-height: 90vh; overflow: auto;
    padding: 12px; border-radius: 12px; background: #fff; color: #000; font: 13px/1.5 sans-serif; }
  #dev-panel button { margin: 2px; text-align: left; }
  @media (max-width: 950px) { #dev-panel { display: none; } }
`;

function createElement(
  tagName: 'p' | 'button',
  textContent: string,
  onclick?: () => void,
): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent, onclick });
}

/** Shows controls for the clock and the network, and the delivered reminders, beside the app. */
export function mountDevPanel({ clock, notifier, productLookup }: DevPanelServices): void {
  const panel = Object.assign(document.createElement('aside'), { id: 'dev-panel' });

  function toggleOffline(): void {
    productLookup.isOffline = !productLookup.isOffline;
    renderPanel();
  }

  function renderPanel(): void {
    panel.replaceChildren(
      createElement('p', `Clock: ${clock.getNow().toLocaleString()}`),
      ...Object.entries({ '+1 hour': 1, '+1 day': 24, '+30 days': 720 }).map(([label, hourCount]) =>
        createElement('button', label, () => clock.setNow(addHours(clock.getNow(), hourCount))),
      ),
      createElement(
        'button',
        `Airplane mode: ${productLookup.isOffline ? 'on' : 'off'}`,
        toggleOffline,
      ),
      createElement('p', `Delivered reminders: ${notifier.delivered.length}`),
      ...notifier.delivered.map(({ date, body }) =>
        createElement('button', `${date}: ${body}`, notifier.tapReminder),
      ),
    );
  }

  appendStylesheet(STYLESHEET);
  document.body.append(panel);
  clock.subscribe(renderPanel);
  renderPanel();
}
