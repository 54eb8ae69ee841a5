id: cape-town
name: Cape Town
countryCode: ZA
lat: -33.9330
lon: 18.4180
timeZone: Africa/Johannesburg
summary: A city between a flat-topped mountain and the sea, with white beaches, penguins, vineyards and a hard history told well.
signatureId: cape-town-table-mountain
roomPrices: { backpacker: 800, comfort: 2300, luxury: 8500 }
districts:
  - { name: City Centre, lat: -33.9225, lon: 18.4200 }
  - { name: Gardens, lat: -33.9335, lon: 18.4110 }
  - { name: V&A Waterfront, lat: -33.9050, lon: 18.4200 }
  - { name: De Waterkant, lat: -33.9150, lon: 18.4170 }
  - { name: Sea Point, lat: -33.9170, lon: 18.3880 }
  - { name: Camps Bay, lat: -33.9510, lon: 18.3800 }
attractions:
  - id: cape-town-table-mountain
    name: Table Mountain
    aliases:
      - Table Mountain Aerial Cableway
    category: viewpoints
    kind: cablecar
    lat: -33.9482
    lon: 18.4030
    wide: true
    address: Lower Cable Station, Tafelberg Road
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 480
    hours: 'Sep-Apr Mo-Su 08:00-19:00; May-Aug Mo-Su 08:30-17:00'
    stepFree: partial
    website: https://www.tablemountain.net
    description: >-
      A cable car with a revolving floor climbs in five minutes to the sandstone plateau more than
      a thousand metres above the city. Easy paths loop through low fynbos to the cliff edges, with
      Robben Island on one side and the peninsula running south on the other, and rock hyraxes
      sunbathe by the café. Fit walkers can come up the steep Platteklip Gorge in two to three
      hours.
    highlights:
      - The view down on Lion's Head and Camps Bay
      - Dassies on the rocks
    tips:
      - Wind often stops the cable car, so go on your first clear, calm day.
      - It usually closes for maintenance for a week or more in winter.
      - Take a warm layer.
  - id: cape-town-robben-island
    name: Robben Island
    category: history
    kind: boat
    lat: -33.9066
    lon: 18.4222
    wide: true
    address: Ferries leave from the Nelson Mandela Gateway, V&A Waterfront
    visitMinutes: 225
    popularity: 5
    paid: true
    price: 600
    hours: 'Mo-Su 09:00-17:00; May 01 off'
    stepFree: partial
    website: https://www.robben-island.org.za
    description: >-
      Nelson Mandela spent eighteen of his twenty-seven years in prison on this flat island in
      Table Bay. After the ferry crossing, a bus takes you past the lepers' graveyard and the lime
      quarry where the inmates laboured, and a guide, often a former political prisoner, walks you
      through the maximum-security block. The visit is in large groups and can feel hurried, but
      the testimony stays with you.
    highlights:
      - Mandela's cell
      - The lime quarry
      - Table Mountain from across the bay
    tips:
      - Book well ahead and bring ID; boats usually leave at 09:00, 11:00 and 13:00.
      - Rough seas cancel sailings, so leave a spare day.
  - id: cape-town-va-waterfront
    name: V&A Waterfront
    aliases:
      - Victoria and Alfred Waterfront
    category: shopping
    kind: harbour
    lat: -33.9050
    lon: 18.4205
    wide: true
    address: Dock Road
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Mo-Su 09:00-21:00'
    stepFree: full
    website: https://www.waterfront.co.za
    description: >-
      The Victorian harbour basins still handle tugs and fishing boats, but the quays around them
      are now given to shops, restaurants and marimba bands, with Table Mountain as the backdrop.
      Fur seals doze on platforms near the red clock tower. The main mall could be anywhere; the
      Watershed, a long hall of local craft and design, is more rewarding. It is one of the few
      areas comfortable to walk at night.
    highlights:
      - The Watershed
      - The Clock Tower and swing bridge
      - Statues of the four Nobel peace laureates
    tips:
      - Sunset cruises leave from the quays and can usually be booked on the day.
  - id: cape-town-kirstenbosch
    name: Kirstenbosch Botanical Garden
    category: nature
    kind: garden
    lat: -33.9884
    lon: 18.4325
    wide: true
    address: Rhodes Drive, Newlands
    visitMinutes: 150
    popularity: 5
    paid: true
    price: 270
    hours: 'Sep-Mar Mo-Su 08:00-19:00; Apr-Aug Mo-Su 08:00-18:00'
    stepFree: partial
    website: https://www.sanbi.org
    description: >-
      Founded in 1913 to grow only the country's own plants, the garden climbs the wet eastern
      slope of Table Mountain until it merges with the forest. Sunbirds feed among the proteas,
      ancient cycads fill a natural amphitheatre, and guinea fowl wander over the lawns. A curving
      steel walkway called the Boomslang rises through the treetops for a view of the crags. Few
      botanical gardens have such a setting.
    highlights:
      - The Boomslang canopy walk
      - Proteas in winter and spring
      - The cycad amphitheatre
    tips:
      - Picnic concerts on summer Sunday evenings need their own ticket.
  - id: cape-town-boulders-beach
    name: Boulders Beach penguins
    aliases:
      - Boulders Beach
    category: beaches
    kind: beach
    lat: -34.1972
    lon: 18.4513
    address: Kleintuin Road, Simon's Town
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 245
    hours: 'Dec-Jan Mo-Su 07:00-19:30; Feb-Mar,Oct-Nov Mo-Su 08:00-18:30; Apr-Sep Mo-Su 08:00-17:00'
    stepFree: partial
    website: https://www.sanparks.org
    description: >-
      African penguins settled among these rounded granite boulders in the early 1980s, and a
      colony of the critically endangered birds now nests between the beach and the gardens of
      Simon's Town. Boardwalks at Foxy Beach bring you within a few metres as they bray, squabble
      and waddle into the surf. A separate gate leads to a sheltered cove where you can swim,
      sometimes with a penguin going past.
    highlights:
      - The colony from the Foxy Beach boardwalk
      - Swimming among the boulders
    tips:
      - The cove nearly vanishes at high tide.
      - Keep your distance, as they bite.
      - Cape Point is about half an hour further south by car.
  - id: cape-town-bo-kaap
    name: Bo-Kaap
    category: neighbourhoods
    kind: street
    lat: -33.9210
    lon: 18.4140
    wide: true
    address: Wale Street and Chiappini Street
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Flat-roofed houses in lime, pink and turquoise climb the cobbled slope of Signal Hill. This
      is the home of the Cape Malay community, descended from Muslims whom the Dutch enslaved or
      exiled from around the Indian Ocean, and it has the country's oldest mosque, founded in 1794.
      A walk with a resident guide, or a cookery class in someone's kitchen, gets you beyond the
      photographs.
    highlights:
      - Chiappini Street
      - The Auwal Mosque
      - Syrupy, spiced koesisters
    tips:
      - These are people's homes, so keep off the doorsteps, and visit by day.
  - id: cape-town-district-six-museum
    name: District Six Museum
    category: museums
    kind: museum
    lat: -33.9278
    lon: 18.4237
    address: 25A Buitenkant Street
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 60
    hours: 'Mo-Sa 09:00-16:00; Su off'
    stepFree: partial
    website: https://www.districtsix.co.za
    description: >-
      In 1966 the apartheid government declared a mixed inner-city district white, then removed
      some 60,000 people and bulldozed their homes. Former residents have filled an old Methodist
      church with what was left: street signs, family photographs, recipes and a floor map on which
      they have written their names where they lived. It is small and personal, and explains the
      shape of the city better than anywhere else.
    highlights:
      - The floor map
      - The column of original street signs
    tips:
      - Pay a little more for a tour with a former resident.
  - id: cape-town-castle-of-good-hope
    name: Castle of Good Hope
    category: history
    kind: castle
    lat: -33.9259
    lon: 18.4277
    address: Darling Street and Buitenkant Street
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 50
    hours: 'Mo-Su 09:00-16:00; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.castleofgoodhope.co.za
    description: >-
      The Dutch East India Company built this five-pointed fort between 1666 and 1679, and it is
      the oldest colonial building still standing in South Africa. Waves once reached its walls,
      before land was reclaimed for the harbour. Within are ochre courtyards, the governor's rooms
      with Cape furniture and paintings, and a dungeon and torture chamber. Statues of African
      leaders who resisted colonial rule now stand in the forecourt.
    highlights:
      - The Kat balcony
      - The walk along the bastions
    tips:
      - Guided tours are included and bring the rather bare rooms to life.
    wikidata: Q1049562
  - id: cape-town-companys-garden
    name: Company's Garden
    category: nature
    kind: park
    lat: -33.9275
    lon: 18.4170
    wide: true
    address: Queen Victoria Street
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo-Su 07:00-18:00'
    stepFree: full
    description: >-
      Cape Town began as this vegetable patch, dug in the 1650s to supply Dutch ships on their way
      to the East. It is now a shady park with a very old pear tree, a rose garden and bold grey
      squirrels. Parliament, the national gallery and the South African Museum stand along its oak
      avenue, and at the lower end is St George's Cathedral, where Desmond Tutu preached against
      apartheid.
    highlights:
      - Government Avenue
      - The Delville Wood memorial with Table Mountain behind
    tips:
      - Visit in daylight, when it is busy and patrolled.
  - id: cape-town-zeitz-mocaa
    name: Zeitz MOCAA
    aliases:
      - Zeitz Museum of Contemporary Art Africa
    category: museums
    kind: gallery
    lat: -33.9083
    lon: 18.4229
    address: Silo District, V&A Waterfront
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 265
    hours: 'Mo-Su 10:00-18:00'
    stepFree: full
    website: https://zeitzmocaa.museum
    description: >-
      Thomas Heatherwick carved the atrium of this museum out of the forty-two concrete tubes of a
      1920s grain silo, in the shape of a hugely enlarged kernel of maize. The result feels like a
      cathedral, with glass lifts sliding up the cut cylinders. Plain white galleries on either
      side show changing exhibitions of recent art from Africa and its diaspora, with painting,
      photography and video well represented.
    highlights:
      - The atrium
      - The old grain tunnels in the basement
    tips:
      - Start at the top and come down by the spiral stair.
    wikidata: Q28003638
  - id: cape-town-camps-bay-beach
    name: Camps Bay Beach
    category: beaches
    kind: beach
    lat: -33.9510
    lon: 18.3775
    wide: true
    address: Victoria Road, Camps Bay
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The buttresses of the Twelve Apostles rise straight behind this broad white beach, ten
      minutes' drive over the pass from the centre. A row of palms separates the sand from a strip
      of smart bars and restaurants that fill for sunset. The Atlantic is numbingly cold even in
      summer and has a strong backwash, so most swimmers use the tidal pool at the southern end.
    highlights:
      - Sunset with the mountains lit behind
      - The tidal pool
    tips:
      - When the south-easter blows, move to sheltered Clifton.
  - id: cape-town-clifton-beaches
    name: Clifton Beaches
    category: beaches
    kind: beach
    lat: -33.9405
    lon: 18.3750
    wide: true
    address: Victoria Road, Clifton
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      Four coves of fine white sand, known simply by their numbers, lie between granite boulders at
      the foot of Lion's Head. They are sheltered from the summer wind that scours other beaches,
      and yachts anchor just offshore. Fourth is the largest and has the facilities and families;
      the others are quieter and younger. The water looks tropical and is about as warm as the
      North Sea.
    highlights:
      - Fourth Beach
      - A picnic at sunset
    tips:
      - Long flights of steps lead down from the road, and parking is scarce.
      - Alcohol is banned on the sand.
  - id: cape-town-muizenberg-beach
    name: Muizenberg Beach
    category: beaches
    kind: beach
    lat: -34.1085
    lon: 18.4710
    wide: true
    address: Beach Road, Muizenberg
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      On the False Bay side of the peninsula the sea is several degrees warmer, and long, gentle
      waves roll onto a very shallow shore. That makes Surfers' Corner the place where Cape Town
      learns to surf, with schools hiring out boards and wetsuits along the front. The rows of
      wooden bathing huts in primary colours are left from its days as a fashionable resort.
    highlights:
      - The painted beach huts
      - A first surfing lesson
    tips:
      - Shark spotters watch from the mountain; learn their flags and leave the water at the siren.
  - id: cape-town-chapmans-peak-drive
    name: Chapman's Peak Drive
    category: viewpoints
    kind: hill
    lat: -34.0780
    lon: 18.3610
    wide: true
    address: M6 between Hout Bay and Noordhoek
    visitMinutes: 50
    popularity: 4
    paid: true
    price: 66
    hours: 'Mo-Su 06:00-20:00'
    stepFree: partial
    website: https://www.chapmanspeakdrive.co.za
    description: >-
      Convict labour cut this nine-kilometre road into near-vertical cliffs between 1915 and 1922,
      along the line where sandstone rests on granite. It takes 114 bends to get from Hout Bay to
      Noordhoek, passing under rock overhangs and catch nets high above the Atlantic. Lay-bys and
      picnic spots look back at the peak called the Sentinel. It is the finest way to or from the
      penguins.
    highlights:
      - The main lookout over Hout Bay
      - The first sight of Noordhoek's long beach
    tips:
      - The price is the toll for one car, one way.
      - It closes in bad weather, so check on the day.
  - id: cape-town-groot-constantia
    name: Groot Constantia
    category: food
    kind: wine
    lat: -34.0310
    lon: 18.4190
    wide: true
    address: Groot Constantia Road, Constantia
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 160
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: partial
    website: https://grootconstantia.co.za
    description: >-
      The country's oldest wine estate was granted to the Dutch governor Simon van der Stel in
      1685, and its sweet wine was later shipped to Napoleon on St Helena. The white gabled manor
      house stands among oaks and vines twenty minutes from the centre, with displays that
      acknowledge the enslaved people who worked it. Tastings, cellar tours and two restaurants
      make it an easy substitute for a winelands trip.
    highlights:
      - A tasting of five wines
      - The Cape Dutch manor house
      - The carved pediment of the old cellar
    tips:
      - The grounds are free; the price is for a tasting.
  - id: cape-town-oranjezicht-market
    name: Oranjezicht City Farm Market
    category: food
    kind: market
    lat: -33.9010
    lon: 18.4150
    address: Granger Bay, V&A Waterfront
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Sa 08:00-14:30; Su 08:30-14:30'
    stepFree: partial
    website: https://ozcf.co.za
    description: >-
      What began as a stall for a neighbourhood vegetable garden has grown into the city's
      favourite weekend breakfast, held beside the sea at the edge of the Waterfront. Small farms
      bring heaps of produce and buckets of proteas, and dozens of cooks sell everything from
      oysters and Cape Malay curries to pastries and good coffee. Seating is at shared tables, and
      the crowd is as much local as foreign.
    highlights:
      - Breakfast from the food stalls
      - The flower and produce displays
    tips:
      - Arrive by 09:30 for a seat; an evening market runs on Wednesdays in summer.
  - id: cape-town-bree-street
    name: Bree Street and Long Street
    category: nightlife
    kind: bars
    lat: -33.9220
    lon: 18.4168
    wide: true
    address: Bree Street, City Centre
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Sa 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Old warehouses and workshops along Bree Street now hold many of the city's best small
      restaurants, wine bars and gin bars, some tucked into back courtyards. Two blocks over, Long
      Street's iron-balconied Victorian buildings house backpacker pubs and clubs, and it is louder
      and seedier. On the first Thursday of each month galleries stay open late and the pavements
      of the whole area fill with people.
    highlights:
      - Cape wines by the glass
      - First Thursdays
    tips:
      - Use an app taxi door to door after dark, and refuse any stranger's help at a cash machine.
  - id: cape-town-lions-head
    name: Lion's Head
    category: nature
    kind: hill
    lat: -33.9368
    lon: 18.3950
    wide: true
    address: Trail starts on Signal Hill Road
    visitMinutes: 180
    popularity: 3
    paid: false
    hours: 'Mo-Su 06:00-19:00'
    stepFree: none
    website: https://www.sanparks.org
    description: >-
      The path up this 669-metre cone winds right round it, so the view turns from Camps Bay to the
      open Atlantic to the city and Table Mountain as you climb. It starts as a broad track and
      ends as a scramble with ladders and chains, taking about ninety minutes. You need a head for
      heights. Those who would rather drive can watch the sunset from Signal Hill next door.
    highlights:
      - Table Mountain from the summit
      - Paragliders launching from the slopes
    tips:
      - Walk in a group at busy times, as there have been muggings.
      - Avoid it in wind or rain.
