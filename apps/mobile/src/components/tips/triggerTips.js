/** For each value of `TRIGGERS`: the `subject` of a tip's title, and tips for each of `DAY_PARTS`. */
export const TRIGGER_TIPS = {
  stress: {
    subject: 'Stress',
    morning: [
      'Before you open your messages, write down the one thing that has to happen today.',
      'Pack your bag and fill a water bottle the night before, so the morning has less rush in it.',
    ],
    afternoon: [
      'Step away for five minutes, and make each breath out longer than the breath in.',
      'List what is on your mind, circle one small job, and do only that for ten minutes.',
    ],
    evening: [
      'Mark the end of the day: change your clothes, then walk once around the block.',
      'Send a voice note to someone who gets it, before you go near the fridge.',
    ],
    night: [
      'Put tomorrow’s worries on paper, each with a first step. Then close the notebook.',
      'Lie down and tense each muscle for five seconds, then let go, from your feet to your jaw.',
    ],
  },
  tiredness: {
    subject: 'Tiredness',
    morning: [
      'Open the curtains, drink a glass of water and eat something before you decide on a can.',
      'Get up at the same time every day this week, and spend the first ten minutes in daylight.',
    ],
    afternoon: [
      'Try ten minutes outside, a quarter of an hour before the dip usually comes.',
      'Set an alarm for 20 minutes and shut your eyes. No place to rest? Take the stairs, twice.',
    ],
    evening: [
      'Have a shower and a real meal first. If you are still tired, make it an early night.',
      'Move the job that needs energy to tomorrow morning, and keep tonight for easy things.',
    ],
    night: [
      'If you can sleep, sleep. If you are driving and drowsy, stop somewhere safe and rest.',
      'On a night shift, keep the lights bright, move every half hour and nap on your break.',
    ],
  },
  social: {
    subject: 'A social craving',
    morning: [
      'Join the morning shop run for the company, with your own drink already in your hand.',
      'Tell one person you see each morning that you are cutting down, so they stop offering.',
    ],
    afternoon: [
      'Have your line ready: “Not for me today, but I’ll walk with you.”',
      'Suggest taking the break outside, away from the vending machine.',
    ],
    evening: [
      'Choose your drink before you arrive, and order first. Soda and lime has the same fizz.',
      'Bring a cold pack of something caffeine-free, with enough to share.',
    ],
    night: [
      'Decide when you are heading home before you go out, so you need no can to keep up.',
      'Gaming late with friends? Put iced water in reach before the first round starts.',
    ],
  },
  boredom: {
    subject: 'Boredom',
    morning: [
      'Save a podcast or playlist for the dullest part of the morning, and play it only then.',
      'Keep strong mints or gum where you would normally put the can.',
    ],
    afternoon: [
      'Set a 15-minute timer and race one dull job. When it rings, move to another spot.',
      'Take the walk you would take to the shop, but go the other way.',
    ],
    evening: [
      'Give your hands a job while you watch: fold laundry, sketch or peel an orange.',
      'Make a drink that takes some effort: ice, lime, mint and sparkling water.',
    ],
    night: [
      'Late boredom can be tiredness in disguise. Charge your phone across the room and lie down.',
      'For a slow night, line up three small things to do, and start one on each hour.',
    ],
  },
  habitTime: {
    subject: 'Habit',
    morning: [
      'Push the first can back by 15 minutes each day, and have breakfast in its old slot.',
      'Take a route that does not pass your usual shop, or pay at the pump.',
    ],
    afternoon: [
      'Keep the break and swap the can: same time, same seat, cold sparkling water.',
      'Book something small into that slot, like a call or an errand, so you are elsewhere.',
    ],
    evening: [
      'Keep cans out of the fridge, and put a drink you like on the shelf where they were.',
      'Change the first thing you do at home: kettle on, or music on, before you sit down.',
    ],
    night: [
      'Brush your teeth just before the usual time. A can is far less tempting after mint.',
      'Leave the multipack in the shop. A late can is easier to skip when it means going out.',
    ],
  },
  afterMeal: {
    subject: 'An after-meal craving',
    morning: [
      'Brush your teeth straight after breakfast, then head out or start your first job.',
      'Pour a cold glass of water or milk with breakfast, so the meal already has its drink.',
    ],
    afternoon: [
      'Keep the last ten minutes of lunch for a walk.',
      'If a big lunch makes you sleepy, save part of it as a snack for two hours later.',
    ],
    evening: [
      'End dinner on something sharp or sweet: an orange, cold grapes or peppermint tea.',
      'Get up and do the dishes as soon as you finish, then see if the craving is still there.',
    ],
    night: [
      'Skip the meal deal with a late bite, or pick the water as its drink.',
      'Keep a night meal small, and follow it with gum or a caffeine-free tea.',
    ],
  },
  studyOrWork: {
    subject: 'A work or study craving',
    morning: [
      'Do a two-minute piece of the hardest task first, then see if you still want the can.',
      'Put a full bottle of cold water on your desk before you open anything.',
    ],
    afternoon: [
      'Work for 25 minutes, then stand up and move for five. Do two rounds before you decide.',
      'Save calls and easy jobs for the slump, and take them standing up.',
    ],
    evening: [
      'Pick a stop time and one thing to finish by then. Eat before you start.',
      'When your focus fades, change how you work: say it aloud, quiz yourself or use paper.',
    ],
    night: [
      'Reading the same line twice? Note the next step, sleep, and pick it up in the morning.',
      'If you must work late, do the hard part first, and keep routine jobs for the last hours.',
    ],
  },
  other: {
    subject: 'A craving',
    morning: [
      'Check the basics first: have you had water, food and some daylight yet?',
      'Notice what happened just before it, and change that one thing tomorrow morning.',
    ],
    afternoon: [
      'Work out what you miss: cold, fizz, sweetness or a break. Get that one thing another way.',
      'Set a timer for ten minutes and go to another room. Decide when it rings.',
    ],
    evening: [
      'Open Savings and look at what the skipped cans are adding up to.',
      'Plan one small treat for tonight that does not come in a can.',
    ],
    night: [
      'Tap Craving on Today, and give it 90 seconds of slow breathing before you decide.',
      'Dim the lights, make something warm without caffeine, and leave the choice until morning.',
    ],
  },
};
