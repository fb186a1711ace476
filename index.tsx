import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { createPhone } from './src/native/phone';

const phone = createPhone();

registerRootComponent(() => <App device={phone} />);
