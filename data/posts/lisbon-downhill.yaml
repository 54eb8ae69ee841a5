id: e148c825-16c4-4c56-b085-713580aff89d
title: Lisbon without the climbing
summary: Ride up, walk down, and keep Belém off a Monday.
cityId: lisbon
body: >
  Lisbon's map hides its most important fact. Two places that look five minutes apart may have a
  valley between them, and the pavements are made of small limestone blocks that are polished smooth
  and slippery in rain. Wear shoes with grip, and plan each day from the top down.


  ## Start at the highest point


  Take a bus or a taxi up to Graça, and begin at the [Senhora do Monte
  viewpoint](/app/attractions/lisbon-senhora-do-monte-viewpoint), where you can see how the city
  fits together. From there it is mostly downhill, with one short rise to [São Jorge
  Castle](/app/attractions/lisbon-sao-jorge-castle). Then let the lanes of
  [Alfama](/app/attractions/lisbon-alfama) carry you to the river. Getting lost hardly matters, as
  long as you keep descending.


  That is the first day of [Lisbon in 3
  days](/app/itineraries/33a314fd-9f41-4744-a40f-8ef54c0ba6f0), which ends with fado. When the
  singing starts, the room falls silent, so order beforehand and talk between the sets.


  ## Use the metro as a lift


  Baixa-Chiado station has one exit in the low town and another up in Chiado, with long escalators
  to the upper one. From there, the Carmo Convent and Bairro Alto are a gentle walk away. Check
  whether the historic lifts and funiculars are running before you count on them.


  Tram 28 climbs through the old quarters, but it is small, crowded and known for pickpockets. Ride
  it early in the morning, or enjoy it from the pavement. A rechargeable Navegante card, sold in
  metro stations, makes trams and buses cheaper than paying the driver. Each traveller needs their
  own.


  ## Keep a flat day for Belém


  Belém lies along the river, about six kilometres west of the centre, and is level all the way.
  Tram 15 goes there, as does the train from Cais do Sodré. Put it in the middle of your stay, when
  your legs need it.


  The cloister of the [Jerónimos Monastery](/app/attractions/lisbon-jeronimos-monastery) closes on
  Mondays, like several of its neighbours. Arrive for opening time, then walk to [Pastéis de
  Belém](/app/attractions/lisbon-pasteis-de-belem), which has been baking its custard tarts since
  1837. The queue outside is mostly for takeaway; there are many tables inside.


  ## At the table


  The bread, olives and cheese that arrive unasked are not a gift. You pay for what you eat, and may
  send the rest back. At lunch, the *prato do dia* is usually the best value. Dinner starts at about
  eight.


  With longer to spend, [Madrid to Lisbon](/app/itineraries/62ef28ec-d797-4398-9115-e9450b52334b)
  makes the city the end of a journey across the peninsula.
