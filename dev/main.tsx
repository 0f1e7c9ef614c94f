import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {createBrowserServices} from './createBrowserServices';
import {dispatchTouchPresses} from './dispatchTouchPresses';

dispatchTouchPresses();

const services = await createBrowserServices(
  new URLSearchParams(location.search),
);

createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
