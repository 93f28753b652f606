import { createRoot } from 'react-dom/client';
import { App } from '../../backoffice/src/App';

createRoot(document.body.appendChild(document.createElement('div'))).render(<App />);
