import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

const WIDTH = 1200;
const HEIGHT = 1600;
const DAY_MS = 24 * 60 * 60 * 1000;

const dateFromToday = days =>
  new Date(Date.now() + days * DAY_MS).toLocaleDateString('en-GB', {
    dateStyle: 'long',
  });

function drawLicenceOnDesk(context) {
  context.fillStyle = '#57504A';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#F4F1E8';
  context.fillRect(90, 100, 1020, 1400);
  context.strokeStyle = '#1F3A5F';
  context.lineWidth = 4;
  context.strokeRect(130, 140, 940, 1320);

  context.fillStyle = '#1B2430';
  context.textAlign = 'center';
  context.font = 'bold 40px serif';
  context.fillText('CITY COMMERCE OFFICE', WIDTH / 2, 300);
  context.font = 'bold 76px serif';
  context.fillText('Trade Licence', WIDTH / 2, 430);

  const rows = [
    ['Licence No.', 'TL-004417'],
    ['Licensee', 'Harbor Foods Ltd'],
    ['Issued', dateFromToday(-14)],
    ['Valid until', dateFromToday(350)],
    ['Fee', '$500.00'],
  ];
  context.textAlign = 'left';
  rows.forEach(([label, value], index) => {
    const y = 640 + index * 130;
    context.font = '42px serif';
    context.fillText(label, 200, y);
    context.font = 'bold 42px serif';
    context.fillText(value, 540, y);
  });
}

export function Viewfinder({ref, style, torch}) {
  const canvas = useRef(null);

  useEffect(() => {
    drawLicenceOnDesk(canvas.current.getContext('2d'));
  }, []);

  useImperativeHandle(ref, () => ({
    async capture() {
      const type = 'image/jpeg';
      const blob = await new Promise(resolve =>
        canvas.current.toBlob(resolve, type),
      );
      return {uri: URL.createObjectURL(blob), name: 'photo.jpg', type};
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvas}
        width={WIDTH}
        height={HEIGHT}
        className={torch ? 'system-camera lit' : 'system-camera'}
      />
    </View>
  );
}
