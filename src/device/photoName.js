import moment from 'moment';

/** The libraries name a photo with a random id, which no one wants to read. */
export function photoName(type, position = 1) {
  const time = moment().format('YYYYMMDD_HHmmss');
  const suffix = position > 1 ? `_${position}` : '';
  const extension = type === 'image/jpeg' ? 'jpg' : type.split('/')[1];
  return `IMG_${time}${suffix}.${extension}`;
}
