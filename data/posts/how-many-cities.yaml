id: cf9eadef-7974-4e7e-ab3f-ccd4ca7998b5
title: How many cities fit in one trip?
summary: Count nights, not places. Each move costs about half a day, however short the train ride.
cityId: prague
body: >
  On a map, one more city always looks close. The train takes only three hours, and who knows when
  you will be back? The trouble is that the train is the smallest part of a move.


  ## Count from door to door


  Add packing, checking out, reaching the station, a margin for safety, finding the next hotel and
  leaving your bags. A three-hour ride becomes five or six, usually from the best part of the day. A
  one-hour flight is rarely quicker, once you count two airports.


  So count whole days, the ones on which you wake and sleep in the same bed. Two nights give you one
  whole day. Three nights give you two, which is twice as much for one more night.


  ## A rule of thumb


  - **Up to four days:** one city.

  - **A week:** two cities, or one with day trips.

  - **Ten days:** three cities.

  - **Two weeks:** four or five, with one longer stay in the middle.


  Large capitals want three nights at the least. Compact cities can be enjoyed in two. Save
  one-night stays for places that lie on your way in any case.


  ## Travel in a line


  A route that ends where it began spends its last day going back. Look for flights into the first
  city and home from the last; booked together as one ticket, they often cost little more than a
  return.


  [Prague, Vienna and Budapest](/app/itineraries/24ccc803-a4db-4de9-9473-e326f374eb11) shows the
  shape. Direct trains take about four hours for the first leg and under three for the second, and
  each city gets three nights. [Paris, Brussels, Bruges and
  Amsterdam](/app/itineraries/bb31dc9b-3668-4177-8ee6-28e87ca95c70) fits in a fourth city because
  the distances are short. Across longer ones, as in [Thailand and
  Vietnam](/app/itineraries/0b42addb-ca22-45e6-837d-bd7169c64459), treat each flight as most of a
  day.


  ## Keep arrival days light


  Never put a timed ticket on the afternoon that you arrive. Plan a walk near the hotel and a good
  dinner. If the train is late you have lost nothing, and if it is on time you have learned your way
  around.


  Spend the last night in the city that you fly home from, so that a cancelled train cannot become a
  missed plane.


  ## When in doubt, take one out


  Open a trip, tap **Edit** and remove the city that you are least sure of. Its nights go to the
  rest of the trip. If the result comes as a relief, keep it. If not, **Undo** brings the city back.
