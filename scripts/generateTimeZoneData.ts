import { writeFileSync } from 'node:fs';
import path from 'node:path';

import fullData from 'moment-timezone/data/packed/latest.json';
import moment from 'moment-timezone/moment-timezone-utils';

// The full data runs for four more centuries, and the smaller stock builds end within a few years.
const START_YEAR = 1900;
const END_YEAR = 2100;

const OUTPUT_PATH = path.join(__dirname, '../src/shared/time/timeZoneData.json');

const zones = fullData.zones.map(zone =>
  moment.tz.pack(moment.tz.filterYears(moment.tz.unpack(zone), START_YEAR, END_YEAR)),
);
const data = { version: fullData.version, zones, links: fullData.links };
writeFileSync(OUTPUT_PATH, `${JSON.stringify(data, null, 2)}\n`);
