import { createRoot } from 'react-dom/client';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { DevControls } from './components/DevControls';
import { RestartableApp } from './components/RestartableApp';
import { SystemBars } from './components/SystemBars';
import { createPreview } from './createPreview';
import { reportElementAsViewport } from './phoneViewport';
import './controls.css';
import './fonts.css';
import './phone.css';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return element;
}

async function startPreview(): Promise<void> {
  // On a phone the fonts are present before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const screenElement = getElement('phone-screen');
  reportElementAsViewport(screenElement);

  const preview = await createPreview();
  createRoot(screenElement).render(
    <ServicesProvider services={preview.services}>
      <RestartableApp services={preview.services} />
      <SystemBars />
    </ServicesProvider>,
  );
  createRoot(getElement('dev-controls')).render(
    <ServicesProvider services={preview.services}>
      <DevControls preview={preview} />
    </ServicesProvider>,
  );
  window.sorrelPreview = preview;
}

startPreview();
