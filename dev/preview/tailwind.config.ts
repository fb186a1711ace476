import phoneConfig from '../../tailwind.config';

// NativeWind's browser runtime throws at start-up in the default mode. The colours follow the system either way.
export default { ...phoneConfig, darkMode: 'class' };
