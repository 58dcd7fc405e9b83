import Clipboard from '@react-native-clipboard/clipboard';

export const writeClipboard = async text => Clipboard.setString(text);
