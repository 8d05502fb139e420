import type { BUILT_IN_KIND_IDS } from '../../readings/kinds/readingKind';

/** What a header says that its column holds. */
export type Subject = keyof typeof SUBJECT_WORDS;
export type UnitName = keyof typeof UNIT_WORDS;
export type DayPart = keyof typeof DAY_PART_WORDS;

// Each list holds comma-separated phrases in English, Spanish, German, French, Portuguese and
// Russian. `parseLabel` ignores their case, accents, spaces and punctuation.

const KIND_WORDS: Record<(typeof BUILT_IN_KIND_IDS)[number], string> = {
  bp: `pressure, bp, nibp, presión, tensión, ta, pa, druck, rr, pression, pressão, давление,
    давления, ад`,
  sugar: `sugar, sugars, glucose, glycemia, glycaemia, bg, bgl, bs, bsl, cbg, smbg, glu, glucosa,
    glucemia, azúcar, zucker, glukose, bz, glycémie, sucre, glicemia, glicose, сахар, сахара,
    глюкоза, глюкозы, гликемия, ск`,
  oxygen: `oxygen, saturation, sat, sats, spo2, sp02, sao2, o2, pulse ox, oximetry, oxígeno,
    saturación, sauerstoff, sättigung, oxygène, oxigênio, oxigenação, saturação, сатурация,
    кислород, кислорода`,
  weight: 'weight, wt, body mass, peso, gewicht, poids, вес, масса, масса тела',
  sleep: `sleep, asleep, slept, sueño, dormido, dormidas, schlaf, geschlafen, sommeil, sono, сон,
    сна`,
  temperature: 'temperature, temp, t, fever, temperatura, fiebre, temperatur, fieber, температура',
  pulse: `pulse, pul, pr, hr, rhr, heart rate, heartbeat, pulso, pulsaciones, cardíaca, cardíaco, fc,
    puls, herzfrequenz, hf, pouls, cardiaque, pulsations, pulsação, batimentos, пульс, чсс`,
  inr: 'inr, rin, rni, мно',
  hba1c: `hba1c, a1c, hemoglobina glicosilada, hémoglobine glyquée, hemoglobina glicada,
    гликированный гемоглобин`,
  peakFlow: `peak flow, pef, pefr, flujo máximo, flujo espiratorio máximo, débit de pointe, dep,
    pico de fluxo, pfe, пикфлоуметрия, пиковый выдох, пиковая скорость выдоха, псв`,
};

export const SUBJECT_WORDS = {
  ...KIND_WORDS,
  systolic: `systolic, systole, syst, sys, sbp, upper, top, high, sistólica, sistólico, sist, sis,
    pas, tas, alta, máxima, systolisch, systolischer, oberer, oben, systolique, haute,
    систолическое, сист, сис, сад, верхнее, верх`,
  diastolic: `diastolic, diastole, diast, dias, dia, dbp, lower, bottom, low, diastólica, diastólico,
    pad, tad, baja, mínima, diastolisch, diastolischer, unterer, unten, diastolique, basse, baixa,
    диастолическое, диаст, диа, дад, нижнее, низ`,
  dateOrTime: `date, day, time, hour, when, timestamp, epoch, measured, recorded, taken, fecha, hora,
    datum, tag, zeit, uhrzeit, zeitpunkt, zeitstempel, gemessen, jour, heure, horodatage, data,
    horário, дата, день, время`,
  timeZone: `time zone, zone, tz, offset, zona horaria, zeitzone, fuseau horaire, fuso horário,
    часовой пояс`,
  start: 'start, from, begin, onset, inicio, desde, beginn, von, début, начало',
  end: 'end, to, until, stop, fin, hasta, ende, bis, fim, término, конец, окончание',
  sleepStart: `fell asleep, went to bed, to bed, acostarse, eingeschlafen, einschlafzeit,
    endormissement, засыпание, заснул, заснула, лёг, легла, отбой`,
  sleepEnd: `wake, wake up, woke, woke up, got up, despertar, levantarse, aufgewacht, aufgestanden,
    aufwachzeit, réveil, lever, acordar, acordou, пробуждение, проснулся, проснулась,
    встал, встала, подъём`,
  note: `note, notes, comment, comments, remark, remarks, memo, nota, notas, comentario, comentarios,
    observación, observaciones, obs, notiz, notizen, kommentar, kommentare, bemerkung, bemerkungen,
    anmerkung, anmerkungen, commentaire, commentaires, remarque, remarques, observations,
    observação, observações, anotações, заметка, заметки, примечание, примечания, комментарий,
    комментарии`,
  kindName: `type, kind, category, metric, parameter, tipo, categoría, typ, art, kategorie,
    catégorie, тип, вид, категория, показатель`,
  value: `value, values, reading, readings, result, valor, resultado, lectura, wert, werte, ergebnis,
    valeur, résultat, leitura, значение, результат`,
  unit: `unit, units, uom, unidad, unidades, einheit, unité, unidade, единица, единицы, ед изм`,
};

/** `parseLabel` spells `%` as "percent" and `/min` as "per min". */
export const UNIT_WORDS = {
  mmHg: 'mmhg, мм рт ст',
  kPa: 'kpa, кпа',
  bpm: `bpm, per min, per minute, beats per min, beats per minute, count per min, lpm, ppm,
    уд per min`,
  mg_dl: 'mg/dl, мг/дл',
  mmol_l: 'mmol/l, mmol, ммоль/л, ммоль',
  g_l: 'g/l',
  percent: 'percent',
  kg: 'kg, kgs, kilo, kilos, kilograms, кг',
  lb: 'lb, lbs, pounds, libras, livres, фунт, фунты',
  celsius: 'c, celsius, deg c, с',
  fahrenheit: 'f, fahrenheit, deg f',
  mmol_mol: 'mmol/mol, ммоль/моль',
  l_min: 'l per min, л per min',
  hours: 'h, hrs, hours, horas, std, stunden, heures, ч, час, часа, часы, часов',
  minutes: 'min, mins, minutes, minutos, minuten, мин, минут, минуты',
  seconds: 's, sec, seconds, segundos, sekunden, secondes, сек',
};

export const DAY_PART_WORDS = {
  am: 'am',
  pm: 'pm',
  morning: 'morning, morn, mañana, morgen, morgens, früh, vormittag, matin, manhã, утро, утром',
  noon: 'noon, midday, mediodía, mittag, mittags, midi, meio-dia, полдень',
  afternoon: 'afternoon, tarde, nachmittag, nachmittags, après-midi, днём',
  evening: 'evening, eve, noche, abend, abends, soir, noite, вечер, вечером',
  night: 'night, before bed, nacht, nachts, nuit, antes de dormir, ночь, ночью, перед сном',
};

export const MEAL_WORDS = {
  morning: `breakfast, desayuno, desayunar, frühstück, petit-déjeuner, café da manhã, завтрак,
    завтрака, завтраком`,
  noon: 'lunch, almuerzo, mittagessen, déjeuner, almoço, обед, обеда, обедом',
  evening: 'dinner, supper, cena, cenar, abendessen, dîner, jantar, ужин, ужина, ужином',
};

export const MARKER_WORDS = {
  fasting: 'fasting, fasted, ayunas, ayuno, nüchtern, jeun, jejum, натощак',
  before: 'before, pre, antes, vor, avant, до, перед',
  after: 'after, post, después, tras, nach, après, após, depois, pós, после',
  meal: `meal, meals, food, eating, prandial, comida, comer, essen, mahlzeit, repas, prandiale,
    refeição, еды, едой`,
  /** The start of sleep above times, and a part of the day above values. */
  bedtime: 'bedtime, bed, schlafenszeit, coucher, deitar',
  utc: 'utc, gmt',
  person: `user, user id, user no, user memory, name, first name, person, patient, patient id,
    profile, member, family member, family members, who, usuario, nombre, persona, paciente, perfil,
    quién, benutzer, benutzer nr, benutzerspeicher, nutzer, vorname, profil, wer, utilisateur, nom,
    prénom, personne, qui, nome, pessoa, utilizador, quem, пользователь, имя, фио, пациент, профиль,
    кто`,
  /** A meter's test of itself, with a solution in place of blood. */
  controlTest: `control test, control solution, solución de control, funktionskontrolle,
    kontrolllösung, solution de contrôle, test de contrôle, solução de controle,
    контрольный раствор`,
  /** A date with one of these is not that of the measurement. */
  transfer: `sync, synced, upload, uploaded, download, downloaded, update, updated, modified,
    created, creation, sincronización, actualización, synchronisiert, übertragen, geändert,
    synchronisation, sincronização, синхронизации`,
  /** A column with one of these holds something other than a measurement or its time. */
  derived: `average, avg, mean, median, max, maximum, minimum, lowest, highest, deviation,
    target, goal, ideal, change, difference, delta, loss, lost, gain, trend, birth, dob, born, fat,
    lean, muscle, bone, water, bmi, index, pulse pressure, irregular, variability, time in bed,
    deep, light, rem, score, quality, room, ambient, air, outside, outdoor, weather, skin,
    device name, promedio, media, objetivo, meta, diferencia, nacimiento, grasa, exterior, ambiente,
    mittelwert, mittlerer, durchschnitt, ziel, differenz, geburts, fett, außen, draußen, moyenne,
    objectif, écart, naissance, extérieure, ambiante, nascimento, gordura, externa, среднее,
    средний, цель, разница, рождения, жира, воздуха, улице`,
  /** Words that do not change what a header means. */
  filler: `blood, body, arterial, measurement, level, rate, resting, duration, total, local, device,
    historic, scan, strip, historial, escaneada, tira, verlauf, teststreifen, historique, bandelette,
    histórico, manual, unix, ms, iso, my, of, the, at, in, and, number, sangre,
    sanguínea, corporal, medición, medida, nivel, frecuencia, ritmo, tiempo, duración, de, del, la,
    el, en, y, blut, körper, mess, messung, messungen, dauer, der, des, dem, und, um, artérielle, sanguine,
    corporelle, mesure, taux, fréquence, rythme, durée, du, le, et, à, au, d, l, sangue, medição,
    frequência, tempo, duração, da, do, em, e, o, крови, тела, артериальное, измерения, уровень,
    частота, длительность, через, в, и`,
  /** Columns that differ in these alone belong to one person. */
  circumstance: `left, right, arm, upper arm, sitting, standing, lying, first, second, third, 1st,
    2nd, 3rd, repeat, brazo, izquierdo, derecho, sentado, de pie, toma, links, rechts, linker,
    rechter, sitzend, stehend, bras, gauche, droit, assis, debout, braço, esquerdo, direito, em pé,
    левая, правая, рука, сидя, стоя`,
};
