/** The plain-words explanation of each derived figure. docs/insights.md has the formulas. */
export const INFO_TOPICS = {
  points: {
    title: 'Effort points',
    paragraphs: [
      'Points are your minutes, weighted by how hard you worked. One minute at effort 100 earns a point, so 30 minutes at effort 60 earn 18.',
      'The percentage compares your points with the week before. Your usual range comes from your training load, which counts hard minutes more than points do, so the two can move apart.',
    ],
  },
  target: {
    title: 'Your weekly target',
    paragraphs: [
      'Your target is 90% of your average over the last four weeks, leaving out weeks without a workout. An ordinary week for you should meet it.',
      'It never drops after you meet it. It never rises after a miss, or when your tip suggests holding back.',
    ],
  },
  days: {
    title: 'Day by day',
    paragraphs: [
      'Each bar is a day’s points, colored by the zones you earned them in. Tap a bar to see that day’s workouts.',
      'A flame marks a hard day: at least 10 minutes in zone 5, or 30 minutes in zones 4 and 5 together. A workout counts on the day it started.',
    ],
  },
  load: {
    title: 'Training load',
    paragraphs: [
      'Load is how much a week asked of your body. Hard minutes count far more than easy ones, so a short interval workout can outweigh a long walk.',
      'Your usual is the average of the four weeks before, leaving out weeks without a workout. At least two must have one. The band runs from 0.8 to 1.3 times your usual, and a week above it is orange.',
      'It describes your training. It doesn’t predict injury, and a week outside the band isn’t a mistake.',
    ],
  },
  zones: {
    title: 'Time in zones',
    paragraphs: [
      'Zones divide the effort scale: Easy is up to 49, Steady 50 to 59, Brisk 60 to 69, Hard 70 to 84, and Max from 85.',
      'A workout with an estimated effort spends all its time in one zone. Time without a signal is in no zone.',
    ],
  },
  pace: {
    title: 'Pace at the same effort',
    paragraphs: [
      'Running faster without working harder is one of the clearest signs of growing fitness.',
      'The dots are your runs of the last 12 weeks that were within 3 of your typical effort, with faster ones higher. A run counts if it was outdoors, fairly flat, at least 20 minutes long and recorded with a monitor.',
      'The figure is the middle pace of the last four weeks, compared with the four before. Each is drawn as a line and needs three runs. Heat, wind and sleep move your pace too, so a change under 5% reads as about the same.',
    ],
  },
  peaks: {
    title: 'Peak efforts',
    paragraphs: [
      'The highest average effort you held for 1, 5 and 20 minutes during the week, beside your highest in the 12 weeks before.',
      'Only stretches that your monitor measured without a gap count. A peak shows how hard you pushed, not how fit you are, so lower ones in an easy week are just right.',
    ],
  },
  activeMinutes: {
    title: 'Active minutes',
    paragraphs: [
      'The World Health Organization recommends 150 minutes of moderate activity a week for adults, or half as many vigorous ones. Under 18, it’s 420 minutes and none count double.',
      'Minutes count from effort 40, or from 30 when you estimated the effort. From effort 60 they are vigorous.',
    ],
  },
  strengthDays: {
    title: 'Strength days',
    paragraphs: [
      'The World Health Organization recommends that adults do muscle-strengthening work on at least two days a week.',
      'Heart rate says little about how hard you lift, so a week that was mostly strength counts days instead of active minutes.',
    ],
  },
  coverage: {
    title: 'Where these figures come from',
    paragraphs: [
      'Measured time had a reading from your heart rate monitor. Estimated time uses the effort you chose yourself, and counts in full.',
      'No signal means that your monitor dropped out. That time adds to your total time, but earns no points.',
      'Calories are always an estimate, based on your profile and on your heart rate or effort.',
    ],
  },
};
export type InfoTopic = keyof typeof INFO_TOPICS;
