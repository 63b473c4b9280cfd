/** Tips that need no trigger, for each of `DAY_PARTS`. */
export const GENERAL_TIPS = {
  morning: [
    {
      title: 'Water and breakfast first.',
      text: 'Thirst and hunger can feel like needing a can. See to both, then wait 20 minutes.',
    },
    {
      title: 'Pick today’s easiest skip.',
      text: 'Decide now which can you would miss least, and what you will have in its place.',
    },
    {
      title: 'Get some daylight when you wake.',
      text: 'Ten minutes outside helps you get going. Walk part of the way if you can.',
    },
  ],
  afternoon: [
    {
      title: 'Keep the cold and the fizz.',
      text: 'Chill a few cans of sparkling water where your energy drinks used to be.',
    },
    {
      title: 'Move through the dip.',
      text: 'When the afternoon drags, walk briskly for five minutes before you decide anything.',
    },
    {
      title: 'Pack a snack.',
      text: 'Fruit or nuts in your bag save you a trip past the drinks fridge.',
    },
  ],
  evening: [
    {
      title: 'Set up tomorrow.',
      text: 'Put a bottle of water in the fridge tonight, right at the front.',
    },
    {
      title: 'Protect your sleep.',
      text: 'About half of a can’s caffeine may still be with you five hours later. Keep the hours before bed caffeine-free.',
    },
    {
      title: 'Find your pattern.',
      text: 'After your next craving, pick what set it off. Your tips then follow your own triggers.',
    },
  ],
  night: [
    {
      title: 'Tomorrow’s energy starts now.',
      text: 'Dim the screen, set your alarm and leave the phone out of reach.',
    },
    {
      title: 'Up for a shift?',
      text: 'Try bright light, cold water and a few minutes on your feet every half hour.',
    },
    {
      title: 'Give it 90 seconds.',
      text: 'A craving rises, peaks and passes. Tap Craving on Today and breathe through it.',
    },
  ],
};
