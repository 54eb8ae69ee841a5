id: 37010e4f-a26d-49e2-ad99-f23a9e1cfa64
title: A first trip to Japan, by train
summary: Tokyo, Kyoto and Osaka lie on one line. How to share out the nights, the luggage and the early starts.
cityId: kyoto
body: >
  The usual first route through Japan is usual for a good reason. Tokyo, Kyoto and Osaka are very
  different cities, and one railway, the Tokaido Shinkansen, joins them. The fastest trains reach
  Kyoto from Tokyo in about two and a quarter hours, and leave several times an hour.


  ## Share out the nights


  [Tokyo, Kyoto and Osaka in 10 days](/app/itineraries/bdc66920-5c5f-4c83-afc8-f0da36c8661f) gives
  four nights each to the first two and two to Osaka. If you can, fly into Tokyo and home from
  Kansai airport, near Osaka, which saves the journey back. With only a week, drop Osaka as a base:
  it is about half an hour from Kyoto by ordinary rapid train, close enough for dinner.


  ## Do the sum before buying a pass


  The Japan Rail Pass rose sharply in price in 2023. For this route alone, single tickets cost less.
  Within the cities, use a rechargeable card such as Suica or ICOCA. Either works on most trains and
  buses in all three, and in convenience stores.


  Travelling west, ask for a seat on the right. On a clear day Mount Fuji appears about forty
  minutes out of Tokyo.


  ## Send the suitcase ahead


  Most hotels will forward luggage to your next one, usually for the following day. Keep a night's
  things in a small bag and change cities with your hands free. If you do take a very large case on
  this line, you need to reserve a seat with luggage space.


  ## Get up early in Kyoto


  Kyoto's famous places are crowded by mid-morning, and many temples close by five. [Fushimi
  Inari](/app/attractions/kyoto-fushimi-inari) never closes, so it makes a good first stop while jet
  lag is on your side. The crowds thin as you climb. Take one side of the city each day, as [Kyoto
  in 3 days](/app/itineraries/4f037202-40a1-48d5-a263-183754821d5e) does, and prefer trains to the
  slow, full buses.


  Tokyo runs later. Many shops open at ten or eleven, so start with a shrine, a garden or a market,
  and save the bright districts for the evening. [Tokyo in 4
  days](/app/itineraries/0b9a073f-46b7-40d9-b6e8-eb97c5f3a5cc) groups them by neighbourhood.


  ## Small things that help


  - Carry some cash for temples and small restaurants.

  - Wear shoes that slip off easily. You will remove them often.

  - Do not tip. It is not expected.

  - Public bins are rare, so keep a bag for rubbish.

  - Avoid Golden Week, from the end of April to early May, when much of the country travels at once.
