// This folder runs inside the page, where a press costs no round trip.
import {crawl} from './crawler.js';
import {createDriver} from './driver.js';
import {answerPickers, ignoreLinksToOtherApps, stayOffWifi} from './system.js';

export function walk({wording, pdfBytes}) {
  answerPickers(pdfBytes);
  ignoreLinksToOtherApps();
  stayOffWifi();
  // The app is still laid out, but no time goes on painting it.
  document.body.style.opacity = 0;
  const driver = createDriver({wording, restoreServer: window.restoreServer});
  return crawl(driver, wording);
}
