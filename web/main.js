import '..';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';

// Lists render further rows when the page is idle, which after a touch Chromium may never report.
const { requestIdleCallback } = window;
window.requestIdleCallback = task => requestIdleCallback(task, { timeout: 50 });

// A browser fetches a font at its first use, when the network may be gone.
Promise.allSettled([...document.fonts].map(font => font.load())).then(() =>
  AppRegistry.runApplication(name, { rootTag: document.getElementById('root') }),
);
