import { compareProjects } from '@/lib/changes/comparison';
import { Pacer } from '@/lib/io/pacer';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { startOfDay } from '@/lib/model/wall-time';
import { activity, day, link, node, project } from '@/tests/builders/model';

const [shifts] = STANDARD_CALENDAR.week;
const SIX_DAYS = { ...STANDARD_CALENDAR, id: 'six', name: 'Six days', week: [...Array(6).fill(shifts), []] };

/** A date without a time is that day's first or last working minute. */
const timed = (date, time) => (typeof date === 'string' && !date.includes('T') ? `${date}T${time}` : date);

export const work = (code, name, start, finish, fields = {}) =>
  activity(code, { name, start: timed(start, '08:00'), finish: timed(finish, '17:00'), ...fields });

/** One activity for each way that the three weeks from 2 March 2026 can show one. */
export function smallJob() {
  const concrete = { wbsId: 'S2', resourceIds: ['c'], codes: [{ type: 'Zone', value: 'North' }] };
  return project({
    name: 'Riverside Depot',
    dataDate: '2026-03-02T08:00',
    wbs: [node('L2', 'Level 2'), node('S2', 'Structure', 'L2'), node('L3', 'Level 3'), node('S3', 'Structure', 'L3')],
    resources: [
      { id: 'c', name: 'Concrete', trade: 'Civil' },
      { id: 'e', name: 'Electrical', trade: null },
    ],
    activities: [
      work('A1000', 'Set out', '2026-03-02', '2026-03-02', { ...concrete, percentComplete: 100 }),
      work('A1010', 'Pour slab', '2026-03-03T08:00', '2026-03-09T16:00', {
        ...concrete,
        calendar: SIX_DAYS,
        percentComplete: 40,
        actualStart: '2026-03-03T08:00',
        durationDays: 6,
        totalFloatDays: -2.5,
        notes: 'Pump booked,\n"Gate 2"',
      }),
      work('A1020', 'Inspection', '2026-03-06', '2026-03-06', { ...concrete, isMilestone: true, durationDays: 0 }),
      work('A1030', 'Pour slab', '2026-03-12', '2026-03-17', { wbsId: 'S3', resourceIds: ['e'] }),
      work('A1040', 'Strip forms', '2026-02-26', '2026-03-03', { wbsId: 'S3' }),
      work('A0900', 'Temporary power', '2025-12-15', '2026-02-20', { wbsId: 'L3', resourceIds: ['e'] }),
      work('A2000', 'Roofing', '2026-06-01', '2026-06-12', { wbsId: 'L3' }),
      work('A3000', 'Snagging', null, null, { wbsId: 'L3', durationDays: null }),
    ],
    relations: [link('A1000', 'A1010'), link('A1010', 'A1030', 'SS', -1.5)],
  });
}

/** Its status is a month old in the week of 2 March 2026, so work is carried over. */
export function monthOldJob() {
  return project({
    dataDate: '2026-02-02T08:00',
    wbs: [node('buy', 'Procurement'), node('site', 'Site')],
    activities: [
      work('P1', 'Order lift', '2026-03-02', '2026-03-06', { wbsId: 'buy' }),
      work('A1', 'Pour slab', '2026-02-16', '2026-02-20', { wbsId: 'site' }),
      work('A2', 'Frame walls', '2026-03-03', '2026-03-05', { wbsId: 'site' }),
      work('A3', 'Hang doors', '2026-03-10', '2026-03-10', { wbsId: 'site' }),
    ],
    relations: [link('A1', 'A2')],
  });
}

/** A job's second update, as the fields of a request. From 2 March 2026, each kind of change is in view. */
export async function updatedJob() {
  const both = {
    name: 'Riverside Depot',
    wbs: [node('L1', 'Level 1')],
    resources: ['Concrete', 'Electrical', 'Framing'].map((name) => ({ id: name, name, trade: null })),
  };
  const by = (resource, fields) => ({ wbsId: 'L1', resourceIds: resource ? [resource] : [], ...fields });
  const unchanged = () => [
    work('F1', 'Frame walls', '2026-03-02', '2026-03-06', by('Framing')),
    work('E0', 'Temporary power', '2026-02-16', '2026-02-20', by('Electrical')),
  ];
  const earlier = await project({
    ...both,
    dataDate: '2026-02-23',
    activities: [
      ...unchanged(),
      work('E1', 'Rough-in', '2026-03-02', '2026-03-04', by('Electrical')),
      work('C1', 'Pour ramp', '2026-03-10', '2026-03-11', by('Concrete')),
      work('C2', 'Pour kerbs', '2026-03-12', '2026-03-13', by('Concrete')),
    ],
  });
  const later = await project({
    ...both,
    dataDate: '2026-03-02',
    activities: [
      ...unchanged(),
      work('E1', 'Rough-in', '2026-03-09', '2026-03-11', by('Electrical')),
      work('C1', 'Pour ramp', '2026-04-07', '2026-04-08', by('Concrete')),
      work('X1', 'Survey', '2026-03-16', '2026-03-16', by(null)),
    ],
    relations: [link('F1', 'E1')],
  });
  return { project: later, comparison: await compareProjects(earlier, later, new Pacer()) };
}

export const NAMES = [
  'Install temporary edge protection, safety netting and access scaffolding to the whole north-east elevation',
  'صب الخرسانة المسلحة لسقف الطابق الثاني مع تركيب حديد التسليح والشدات الخشبية للأعمدة والجسور',
  '二层楼板钢筋绑扎及混凝土浇筑（包括模板安装、预埋件定位和养护工作），东区第三施工段',
  'تركيب HVAC ducts (Zone 2) في الطابق 3',
  'Cable trays في الممر الشرقي 300 mm',
  'Монтаж щитов и шинопроводов ЖИЛОГО ФЛИГЕЛЯ, широкая шахта лифта',
  'दूसरी मंज़िल की छत में कंक्रीट डालना और सरिया बाँधने का काम पूरा करना',
  '2階スラブのコンクリート打設、型枠解体 및 철근 배근 공사',
  'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWMMMMMMMMMMMMMMMMMMMMM@@@@@%%%%%',
  'Stahlbetonfertigteilfassadenunterkonstruktionsmontagevorbereitung Übergröße',
  'งานเทคอนกรีตพื้นชั้นสองและติดตั้งแบบหล่อเสาอาคารด้านทิศตะวันออก',
  'יציקת בטון לתקרת הקומה השנייה והתקנת ברזל זיון',
  '<script>alert(1)</script> & <img src="photo.png">\n</text></svg> \u202ereversed',
  'Pour',
];

/** Names in many scripts, in places that nest, with every status and dates on both sides of the three weeks. */
export function manyScriptsJob(count = 2 * NAMES.length, spanDays = 20) {
  const places = Array.from({ length: Math.ceil(count / 7) }, (_, i) =>
    node(`W${i}`, NAMES[(i + 1) % NAMES.length].slice(0, 40), i % 4 === 0 ? null : `W${i - 1}`),
  );
  const activities = Array.from({ length: count }, (_, i) => {
    const start = day('2026-03-02') + Math.floor(((i * 7) % count) * (spanDays / count)) - (i % 9 === 4 ? 90 : 0);
    const code = i % 5 === 3 ? `CONS-B${i}-L02-STR-${1000 + i}` : `A${1000 + i}`;
    return work(code, NAMES[i % NAMES.length], startOfDay(start), startOfDay(start + (i % 12)), {
      wbsId: `W${Math.floor(i / 7)}`,
      percentComplete: [0, 35, 0, 0, 0, 100][i % 6],
      isCritical: i % 4 === 0,
      isMilestone: i % 11 === 6,
      totalFloatDays: i % 3 === 0 ? 112.25 : null,
      resourceIds: [`r${i % 3}`],
    });
  });
  return project({
    name: 'برج النيل Tower B – 第二期',
    dataDate: '2026-03-02',
    wbs: places,
    activities,
    resources: ['فريق الخرسانة', 'Thermal Protection Subcontractor', '机电安装队'].map((name, i) => {
      return { id: `r${i}`, name, trade: null };
    }),
  });
}
