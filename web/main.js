import '../index';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';

// A browser fetches a font at its first use, when the network may be gone.
Promise.allSettled([...document.fonts].map(font => font.load())).then(() =>
  AppRegistry.runApplication(name, { rootTag: document.getElementById('root') }),
);
