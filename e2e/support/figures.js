// Works out the figures of Hourly, Day detail and the week from a provider's reply. It shares no code with the app.
const HOUR = 3_600_000;
const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

const known = (values) => values.filter((value) => typeof value === 'number');
const most = (values) => (known(values).length ? Math.max(...known(values)) : null);
const least = (values) => (known(values).length ? Math.min(...known(values)) : null);
const sum = (values) => Math.round(known(values).reduce((total, value) => total + value, 0) * 1e4) / 1e4;
const whole = (value, suffix = '') =>
  value === null ? '—' : `${value <= -0.5 ? '−' : ''}${Math.round(Math.abs(value))}${suffix}`;

function unitsOf(isMetric) {
  const speed = (kmh) => whole(kmh === null || isMetric ? kmh : kmh / 1.609344);
  const depth = (size) => Number(size.toFixed(size < 3 ? 1 : 0));
  const inches = (mm) => (mm > 0 && mm < 0.127 ? '<0.01' : Number((mm / 25.4).toFixed(2)));
  return {
    speed,
    temp: (celsius) => whole(celsius === null || isMetric ? celsius : celsius * 1.8 + 32, '°'),
    wind: (kmh) => `${speed(kmh)} ${isMetric ? 'km/h' : 'mph'}`,
    rain: (mm) => (isMetric ? `${Number(mm.toFixed(mm < 10 ? 1 : 0))} mm` : `${inches(mm)} in`),
    snow: (cm) => (isMetric ? `${depth(cm)} cm` : `${depth(cm / 2.54)} in`),
  };
}

/** For a reply in which nothing falls in the hour that holds `now`, and whose current values are of that hour. */
export function expectedFigures(reply, now, isMetric) {
  const units = unitsOf(isMetric);
  const instantOf = (label) => Date.parse(`${label}Z`) - reply.utc_offset_seconds * 1000;
  const local = (time) => new Date(time).toLocaleString('sv', { timeZone: reply.timezone });
  const [dateOf, clockOf] = [(time) => local(time).slice(0, 10), (time) => local(time).slice(11, 16)];
  const { current } = reply;

  const stamps = reply.hourly.time.map((label, index) => {
    const opening = (name) => reply.hourly[name]?.[index] ?? null;
    const closing = (name) => reply.hourly[name]?.[index + 1] ?? null;
    const snow = closing('snowfall') ?? 0;
    return {
      time: instantOf(label),
      temp: opening('temperature_2m'),
      feels: opening('apparent_temperature'),
      wind: opening('wind_speed_10m'),
      from: opening('wind_direction_10m'),
      gust: closing('wind_gusts_10m'),
      chance: closing('precipitation_probability'),
      rain: snow || closing('precipitation') < 0.1 ? 0 : closing('precipitation'),
      snow,
    };
  });
  const ahead = stamps.filter(({ time }) => time + HOUR > now);
  ahead[0] = { ...ahead[0], gust: most([ahead[0].gust, current.wind_gusts_10m]) };
  const present = {
    ...ahead[0],
    temp: current.temperature_2m,
    feels: current.apparent_temperature,
    wind: current.wind_speed_10m,
    from: current.wind_direction_10m,
  };
  const sun = ['Sunrise', 'Sunset'].flatMap((name) =>
    reply.daily[name.toLowerCase()].map((label) => ({ name, time: instantOf(label) })),
  );

  /** The text of each row, with the sun's after their hours. */
  const rowsOf = (hours) =>
    hours.flatMap((each) => {
      const { time, temp, feels, wind, from, gust, chance, rain, snow } = each === ahead[0] ? present : each;
      const amount = snow ? `${units.snow(snow)} snow` : rain ? units.rain(rain) : null;
      const point = from === null ? null : COMPASS[Math.round(from / 22.5) % 16];
      const cells = [
        units.temp(temp),
        `Feels ${units.temp(feels)}`,
        whole(chance, '%'),
        amount,
        point,
        units.wind(wind),
      ];
      return [
        [time <= now ? 'Now' : clockOf(time), ...cells, `Gusts ${units.speed(gust)}`]
          .filter(Boolean)
          .join(' '),
        ...sun
          .filter((event) => event.time > now && event.time >= time && event.time < time + HOUR)
          .map((event) => `${event.name} ${clockOf(event.time)}`),
      ];
    });

  /** Wet hours with breaks of under three hours are one window. Those that are only possible have their own. */
  function windowsOf(hours, kind) {
    const isSure = (hour) => hour[kind] > 0 && (hour.chance ?? 50) >= 50;
    const isPossible = (hour) => hour && !isSure(hour) && (hour[kind] || hour.chance >= 40);
    /** A chance alone lengthens a window that it touches. */
    const leadsToAmount = (index, step) =>
      isPossible(hours[index]) && (hours[index][kind] || leadsToAmount(index + step, step));
    const runs = [];
    for (const hour of hours.filter(
      (each, index) => each[kind] || leadsToAmount(index, 1) || leadsToAmount(index, -1),
    )) {
      const last = runs.findLast(([first]) => isSure(first) === isSure(hour));
      if (last && hour.time - last.at(-1).time < 4 * HOUR) last.push(hour);
      else runs.push([hour]);
    }
    return runs.map((run) => {
      const [start, end] = [run[0].time, run.at(-1).time + HOUR];
      const times = [start > hours[0].time && clockOf(start), end <= hours.at(-1).time && clockOf(end)];
      return [...times.filter(Boolean), units[kind](sum(run.map((hour) => hour[kind])))];
    });
  }

  const days = reply.daily.time.map((date, index) => {
    const hours = ahead.filter(({ time }) => dateOf(time) === date);
    const all = (name) => hours.map((hour) => hour[name]);
    const temps = [
      ...stamps.filter(({ time }) => dateOf(time) === date).map(({ temp }) => temp),
      index ? null : present.temp,
    ];
    const [high, low] = [most(temps), least(temps)].map(units.temp);
    const [rain, snow, gust, chance] = [
      sum(all('rain')),
      sum(all('snow')),
      most(all('gust')),
      most(all('chance')),
    ];
    const [sunrise, sunset] = ['sunrise', 'sunset'].map((name) => instantOf(reply.daily[name][index]));
    const minutes = (sunset - sunrise) / 60_000;
    const windiest = hours.find(({ wind }) => wind === most(all('wind')));
    const gustiest = hours.find((hour) => hour.gust === gust);
    const night = stamps.filter(({ time }) => {
      const [day, clock] = [dateOf(time), clockOf(time)];
      return (
        time >= now &&
        (day === date ? clock >= '18:00' : day === reply.daily.time[index + 1] && clock <= '08:00')
      );
    });
    const amounts = [rain >= 1 && `${units.rain(rain)} rain`, snow && `${units.snow(snow)} snow`].filter(
      Boolean,
    );
    const isNightNow = !index && clockOf(now) >= '18:00';
    return {
      date,
      high,
      low,
      rows: rowsOf(hours),
      totals: [`${high} / ${low}`, ...amounts].join(' · '),
      row: [
        chance >= 10 && whole(chance, '%'),
        low,
        high,
        [...amounts, ...(gust >= 60 ? [`Gusts ${units.wind(gust)}`] : [])].join(' · '),
      ]
        .filter(Boolean)
        .join(' '),
      rain: (rain || (!snow && most(temps) >= 0)) && [
        units.rain(rain),
        whole(chance, '%'),
        ...windowsOf(hours, 'rain').flat(),
      ],
      snow: (snow || (!rain && most(temps) < 0)) && [
        units.snow(snow),
        whole(chance, '%'),
        ...windowsOf(hours, 'snow').flat(),
      ],
      wind: [
        units.wind(windiest.wind),
        units.wind(gust),
        ...(gustiest.time > now ? [clockOf(gustiest.time)] : []),
      ],
      windFrom: windiest.from === null ? undefined : COMPASS[Math.round(windiest.from / 22.5) % 16],
      uv: [whole(reply.daily.uv_index_max[index])],
      daylight: [
        `${Math.floor(minutes / 60)} h`,
        ...(minutes % 60 ? [`${minutes % 60} min`] : []),
        clockOf(sunrise),
        clockOf(sunset),
      ],
      nightLow:
        index === reply.daily.time.length - 1
          ? '—'
          : units.temp(least([...night.map(({ temp }) => temp), isNightNow ? present.temp : null])),
    };
  });

  const week = ahead.slice(0, 168);
  const hourly = days.flatMap(({ date, totals }, index) => {
    const hours = week.filter(({ time }) => dateOf(time) === date);
    return hours.length ? [...(index ? [totals] : []), ...rowsOf(hours)] : [];
  });
  return { days, hourly };
}

/** Every figure in a text, with its unit. */
export const figuresIn = (text) =>
  text.match(/\d\d:\d\d|—|[<−]?\d[\d.]*(?:°|%| (?:mm|cm|in|km\/h|mph|h|min)\b)?/g) ?? [];
