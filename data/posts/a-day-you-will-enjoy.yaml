id: 6832b7bb-8c9b-4c6b-89df-f5b2f480f338
title: How to plan a day you will actually enjoy
summary: One big sight, a real lunch and room to be late. Five habits that keep a day from becoming a march.
cityId: paris
body: >
  Most bad travel days are planned with the best intentions. Every stop is worth seeing, each is
  only twenty minutes from the last, and by three o'clock nobody wants to see anything at all. A few
  habits prevent it.


  ## Choose one anchor


  Give each day one thing that you would be sorry to miss, and put it first. That is when you have
  the most attention, and when a late start elsewhere cannot cost you a timed ticket. Two great
  museums in one day usually means one great museum and one long corridor.


  ## Stay in one part of town


  Crossing a city takes longer than the timetable says, once you add the walk to the platform, the
  wait and the wrong exit. Pick the anchor, look at the map, and fill the day with what lies within
  a walk of it. The second day of [Paris in 4
  days](/app/itineraries/ca6adf1b-10f2-408f-abe1-46d87ff5ece0) is a good pattern: it starts at [the
  Louvre](/app/attractions/paris-louvre) and follows one line west, through the Tuileries to the Arc
  de Triomphe.


  ## Change the kind of thing


  Follow a gallery with a garden, and a church with a market. Slow shuffling on stone floors tires
  the feet more than brisk walking does, and the third interior in a row blurs into the other two.
  If a day has several indoor stops, put something with a bench between them.


  ## Write lunch down


  A meal that is not in the plan still takes an hour; it just takes it from something else. Add it
  as a stop of your own, and check local habits. Many French kitchens stop serving lunch at about
  two, which is when many Spanish ones are getting started.


  ## Know what you would drop


  Put the stop that matters least at the end. If the day runs late, you lose that one and nothing
  else. End somewhere that never closes, such as a square, a viewpoint or a street of restaurants,
  so that being late costs nothing.


  ## Check the weekday last


  Once your dates are fixed, look at closing days. In Paris the Louvre closes on Tuesdays and the
  [Musée d'Orsay](/app/attractions/paris-musee-d-orsay) on Mondays, so swapping two whole days often
  mends a trip. The planner warns you when a stop falls on a day that it is usually shut, but
  holidays and strikes are announced on each sight's own website.


  To practise, open a short trip such as [Florence in 2
  days](/app/itineraries/b9bf71e7-ce75-4d42-b14a-68e30ea28a3b), tap **Edit**, and remove one stop
  from each day.
