import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** Black on white with a clear margin in the dark look too, or cameras would not read it. */
export function QrCode({value, label, size = 148}: {value: string; label: string; size?: number}) {
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-2xl bg-white p-3.5">
      <QRCode value={value} size={size} />
    </View>
  );
}
