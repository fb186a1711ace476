import '@expo/metro-runtime';

import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { browserDevice } from './browserDevice';
import { PhoneFrame } from './PhoneFrame';
import './preview.css';

const WIDEST_PHONE = 500;

// A wide window gets the frame, which loads this same page again at the size of a phone.
registerRootComponent(
  window.innerWidth > WIDEST_PHONE ? PhoneFrame : () => <App device={browserDevice} />,
);
