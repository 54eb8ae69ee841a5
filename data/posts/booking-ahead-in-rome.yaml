id: 2345104f-6358-4983-b3ff-6acbf1382fcc
title: What to book ahead in Rome
summary: Three tickets need planning. Much of the best of the city needs none at all.
cityId: rome
body: >
  Rome rewards wandering, but three of its great sights do not. Settle these as soon as you have
  dates, and leave the rest loose.


  ## The Colosseum


  Entry to [the Colosseum](/app/attractions/rome-colosseum) is by timed ticket, issued in the
  visitor's name, so bring identification. The standard ticket also covers the [Roman
  Forum](/app/attractions/rome-roman-forum) and the Palatine Hill, which share one enclosure next
  door. Together they take most of a day's energy. There is little shade, so in summer take the
  earliest time that you can get, and carry water.


  ## The Vatican Museums


  The [Vatican Museums](/app/attractions/rome-vatican-museums) are the only way for a visitor to see
  the Sistine Chapel, which comes near the end of a very long route. Allow three hours, and decide
  beforehand which galleries you will walk straight through. They close on most Sundays and on
  several church holidays. Without a booking, the queue along the walls can take the morning.


  St Peter's Basilica is a separate visit, with its own security queue. Entry is free, though
  climbing the dome is not. In both places, shoulders and knees must be covered.


  ## The Borghese Gallery


  The [Borghese Gallery](/app/attractions/rome-borghese-gallery) admits a limited number of people
  for two hours at a time, and often sells out well ahead. It is closed on Mondays. The limit is a
  gift: you see Bernini's *Apollo and Daphne* and a room of Caravaggios, and leave before you are
  tired, straight into a park.


  ## What you can leave open


  Piazza Navona, the Spanish Steps and the lanes of Trastevere need no ticket, and are at their best
  early or after dark. Most churches are free, and some hold paintings that any museum would envy:
  San Luigi dei Francesi has three Caravaggios in one chapel. Smaller churches often shut for a few
  hours after midday, and none is open for sightseeing during Mass.


  The [Pantheon](/app/attractions/rome-pantheon) has charged for entry since 2023, but the visit is
  short and fits easily between other stops.


  ## Putting it together


  Give each of the three bookings a morning of its own, as [Rome in 3
  days](/app/itineraries/b1832713-b310-439f-b221-b775d6d94e1f) does, and move the days around to
  suit the tickets that you get. Keep the Vatican off Sunday and the Borghese off Monday. With more
  time, [Rome, Florence and Venice](/app/itineraries/6a73cf51-2107-49e9-a646-9e0b82e815a8) carries
  on north by train.


  One thing is always free: the cast-iron street fountains, called *nasoni*, run with cold drinking
  water. Bring a bottle.
