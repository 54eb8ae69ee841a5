id: 989460fc-abe0-4bfc-bb65-5780595255a6
title: Istanbul by mosque, market and ferry
summary: Plan around prayer times and closing days, and let the boats do the sightseeing.
cityId: istanbul
body: >
  Istanbul is enormous, but a first visit takes place in three areas that face each other across the
  water: the old city, Beyoğlu to its north, and Kadıköy on the Asian shore. [Istanbul in 4
  days](/app/itineraries/1d8816d0-7c8d-4a67-bb02-4d73d6c23830) visits all three without a taxi.


  ## Visiting a mosque


  The great mosques are places of worship, and close to sightseers around each of the five daily
  prayers. The times follow the sun, so they shift through the year. Mid-morning is usually the
  longest clear spell, except on Friday, when visits may not begin until after the midday prayer.


  Everyone covers shoulders and knees, and women cover their hair. You take off your shoes before
  stepping on the carpet. Keep behind the visitors' barrier, and do not photograph people at prayer.


  The [Blue Mosque](/app/attractions/istanbul-blue-mosque) is free to enter. So is the
  [Süleymaniye](/app/attractions/istanbul-suleymaniye-mosque), which is calmer and has a terrace
  above the Golden Horn. [Hagia Sophia](/app/attractions/istanbul-hagia-sophia) has been a mosque
  again since 2020, and foreign visitors have paid to see it, from the upper gallery, since 2024.


  ## Three closing days to remember


  - **Sunday:** the [Grand Bazaar](/app/attractions/istanbul-grand-bazaar) is shut.

  - **Monday:** Dolmabahçe Palace is shut.

  - **Tuesday:** [Topkapı Palace](/app/attractions/istanbul-topkapi-palace) is shut.


  Topkapı deserves half a day, and its Harem is worth the extra time. The Grand Bazaar also closes
  for the two main religious holidays, whose dates move each year.


  ## Take the boat


  Buy an Istanbulkart from a machine at a stop or pier, and top it up as you go. It pays for trams,
  the metro, funiculars and the public ferries. The T1 tram links Sultanahmet, the bazaars and the
  Galata Bridge, and is often quicker than a car.


  The ferry from Eminönü or Karaköy to Kadıköy takes about twenty minutes, for little more than a
  tram fare. Sit outside, order a glass of tea, and watch the domes line up behind you. Cross in the
  afternoon, eat in the [market streets](/app/attractions/istanbul-kadikoy-market), and come back
  after dark. Check the time of the last boat; the Marmaray train under the Bosphorus is the other
  way home.


  ## Go downhill


  The city is steep. In Beyoğlu, ride the funicular up to Taksim and walk down İstiklal Avenue to
  the Galata Tower and the water. In the old city, start at the Grand Bazaar and descend to the
  Spice Bazaar, which leaves you beside the piers. Bargaining is expected for carpets and souvenirs,
  but not for meals.
