import {createRoot} from 'react-dom/client';
import Preview from './Preview';

const {VITE_SERVER_URL, VITE_IS_SEEDED} = import.meta.env;

createRoot(document.getElementById('root')).render(
  <Preview serverUrl={VITE_SERVER_URL} isSeeded={VITE_IS_SEEDED === 'true'} />,
);
