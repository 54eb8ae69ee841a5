id: san-francisco
name: San Francisco
countryCode: US
lat: 37.7880
lon: -122.4150
timeZone: America/Los_Angeles
summary: Steep streets of wooden houses above a foggy bay, with cable cars, a famous bridge and a different mood in every neighbourhood.
signatureId: san-francisco-golden-gate-bridge
roomPrices: { backpacker: 120, comfort: 250, luxury: 620 }
districts:
  - { name: Union Square, lat: 37.7880, lon: -122.4075 }
  - { name: Nob Hill, lat: 37.7925, lon: -122.4150 }
  - { name: North Beach, lat: 37.8005, lon: -122.4100 }
  - { name: Fisherman's Wharf, lat: 37.8070, lon: -122.4160 }
  - { name: Marina, lat: 37.8010, lon: -122.4370 }
  - { name: SoMa, lat: 37.7830, lon: -122.4010 }
  - { name: Mission, lat: 37.7600, lon: -122.4190 }
attractions:
  - id: san-francisco-golden-gate-bridge
    name: Golden Gate Bridge
    category: architecture
    kind: bridge
    lat: 37.8078
    lon: -122.4750
    wide: true
    address: Welcome Center, Golden Gate Bridge Plaza
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Apr-Oct Mo-Su 05:00-21:00; Nov-Mar Mo-Su 05:00-18:30'
    stepFree: full
    website: https://www.goldengate.org
    description: >-
      Opened in 1937 and painted International Orange to suit the hills and show through fog, the
      bridge runs for 2.7 kilometres across the mouth of the bay. The eastern pavement is open to
      walkers, with the city and Alcatraz on one side and six loud lanes of traffic on the other.
      Going as far as the first tower is enough to feel the scale and the wind.
    highlights:
      - Looking up from the foot of the south tower
      - The view from Fort Point underneath
      - Battery Spencer on the Marin side
    tips:
      - Bring a jacket in any month; summer mornings are the foggiest.
      - Leave nothing in a parked car.
    wikidata: Q44440
  - id: san-francisco-alcatraz
    name: Alcatraz Island
    category: history
    kind: castle
    lat: 37.8267
    lon: -122.4230
    address: Ferries leave from Pier 33, The Embarcadero
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 48
    hours: 'Mo-Su 08:45-16:30; Jan 01,Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://www.nps.gov/alca
    description: >-
      From 1934 to 1963 this rock held the federal prisoners whom other jails could not manage, Al
      Capone among them, within sight of the city's lights. The audio tour of the cellhouse, told
      by former inmates and guards, is outstanding, and includes the 1962 escape with dummy heads
      and a raincoat raft. Graffiti from the Native American occupation that began in 1969 still
      greets you at the dock.
    highlights:
      - The cellhouse audio tour
      - The escapers' cells
      - The skyline from the recreation yard
    tips:
      - Book weeks ahead with Alcatraz City Cruises, the only boat that lands.
      - The walk up from the dock is steep; a shuttle serves those who need it.
    wikidata: Q131354
  - id: san-francisco-cable-cars
    name: Cable Cars
    aliases:
      - Powell-Hyde line
    category: history
    kind: cablecar
    lat: 37.7847
    lon: -122.4077
    wide: true
    address: Powell Street and Market Street turntable
    visitMinutes: 50
    popularity: 5
    paid: true
    price: 9
    hours: 'Mo-Su 07:00-22:30'
    stepFree: none
    website: https://www.sfmta.com
    description: >-
      The last hand-operated cable cars in the world have been hauling themselves up these hills
      since 1873 by gripping a steel rope that runs under the street. Of the three lines,
      Powell-Hyde is the one to ride: it climbs Nob Hill, passes the top of Lombard Street and
      plunges towards the bay with Alcatraz ahead. Passengers may still stand on the running board
      and hold a pole.
    highlights:
      - The descent of Hyde Street
      - Crews turning the cars by hand
      - The winding wheels at the free Cable Car Museum
    tips:
      - Ride before 09:30 to avoid the queue, or use the quieter California Street line.
  - id: san-francisco-fishermans-wharf
    name: Fisherman's Wharf and Pier 39
    aliases:
      - Fisherman's Wharf
      - Pier 39
    category: family
    kind: harbour
    lat: 37.8087
    lon: -122.4130
    wide: true
    address: Jefferson Street and The Embarcadero
    visitMinutes: 100
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-21:00'
    stepFree: full
    website: https://www.fishermanswharf.org
    description: >-
      A small fishing fleet still ties up behind the souvenir shops and chowder stands of the
      city's most touristy strip. Two things make it worth the walk. Hundreds of wild sea lions
      have barked and shoved on the floats beside Pier 39 since 1989, and the Musée Mécanique on
      Pier 45 is a shed full of antique arcade machines that still work for a few quarters.
    highlights:
      - The sea lions
      - The Musée Mécanique
      - Clam chowder in a sourdough bowl
    tips:
      - Sea lion numbers drop in June and July, when they leave to breed.
    wikidata: Q1324280
  - id: san-francisco-golden-gate-park
    name: Golden Gate Park
    category: nature
    kind: park
    lat: 37.7702
    lon: -122.4690
    wide: true
    address: John F. Kennedy Drive
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: 'Mo-Su 05:00-24:00'
    stepFree: partial
    website: https://sfrecpark.org
    description: >-
      Five kilometres of sand dunes were planted from the 1870s to make this strip of woods and
      lawns, which runs from the Haight to the Pacific. The eastern half has the Victorian glass
      Conservatory of Flowers, the Japanese Tea Garden and two major museums. Further west it grows
      wilder, with lakes, a paddock of bison and a pair of windmills by the ocean. The main drive
      is partly car-free.
    highlights:
      - The Japanese Tea Garden
      - The free tower of the de Young Museum
      - The bison paddock
    tips:
      - Hire a bicycle to see the western end.
      - The special gardens and museums charge separately.
    wikidata: Q635559
  - id: san-francisco-california-academy-of-sciences
    name: California Academy of Sciences
    category: family
    kind: science
    lat: 37.7699
    lon: -122.4661
    address: 55 Music Concourse Drive, Golden Gate Park
    visitMinutes: 150
    popularity: 3
    paid: true
    price: 49
    hours: 'Mo-Sa 09:30-17:00; Su 11:00-17:00'
    stepFree: full
    website: https://www.calacademy.org
    description: >-
      An aquarium, a planetarium and a natural history museum share one building by Renzo Piano,
      under a rolling roof planted with native wildflowers. A ramp spirals up through a four-storey
      rainforest dome with butterflies flying loose, and a lift then takes you down beneath its
      flooded floor. There are African penguins and a deep living coral reef. It is costly, but
      holds children for hours.
    highlights:
      - The rainforest dome
      - The Philippine coral reef
      - The living roof
    tips:
      - Reserve a planetarium show as soon as you arrive; prices vary by date.
  - id: san-francisco-ferry-building
    name: Ferry Building Marketplace
    aliases:
      - Ferry Building
    category: food
    kind: market
    lat: 37.7955
    lon: -122.3935
    address: 1 Ferry Building, The Embarcadero
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 07:00-20:00'
    stepFree: full
    website: https://www.ferrybuildingmarketplace.com
    description: >-
      Before the bridges were built, most people arrived in the city beneath this clock tower of
      1898. Its long, skylit nave is now a showcase for northern California's food, with sourdough
      bakers, cheesemakers, coffee roasters and an oyster bar that faces the Bay Bridge. Ferries
      still leave from the back. On Saturday mornings one of the country's best farmers' markets
      surrounds the building.
    highlights:
      - Tomales Bay oysters
      - The farmers' market
    tips:
      - The farmers' market runs on Tuesday, Thursday and Saturday until 14:00.
  - id: san-francisco-chinatown
    name: Chinatown
    category: neighbourhoods
    kind: gate
    lat: 37.7941
    lon: -122.4070
    wide: true
    address: Grant Avenue and Stockton Street
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-21:00'
    stepFree: partial
    description: >-
      North America's oldest Chinatown dates from the Gold Rush, and was rebuilt with pagoda roofs
      after the 1906 earthquake to attract visitors and so secure its place. Grant Avenue has the
      lanterns and souvenirs, while Stockton Street, a block uphill, is where residents buy fish
      and greens. The alleys between them hide upstairs temples and a tiny factory where fortune
      cookies are folded by hand.
    highlights:
      - The painted balconies of Waverly Place
      - The fortune cookie factory in Ross Alley
      - The Dragon Gate
    tips:
      - Takeaway dim sum bakeries make a cheap lunch; bring cash.
  - id: san-francisco-lombard-street
    name: Lombard Street
    category: architecture
    kind: street
    lat: 37.8021
    lon: -122.4187
    address: Between Hyde Street and Leavenworth Street
    visitMinutes: 25
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: none
    description: >-
      One block of Russian Hill was too steep for the cars of 1922, so it was given eight hairpin
      bends paved in red brick. Drivers now queue to creep down between the hydrangea beds, while
      pedestrians take the steps at either side. The top has a fine view across to Coit Tower, but
      the zigzag itself shows best from the bottom. Twenty minutes is plenty.
    highlights:
      - The bends seen from Leavenworth Street
      - Hydrangeas in summer
    tips:
      - The Powell-Hyde cable car stops at the top, which saves the climb.
    wikidata: Q930276
  - id: san-francisco-coit-tower
    name: Coit Tower
    category: viewpoints
    kind: tower
    lat: 37.8024
    lon: -122.4058
    address: 1 Telegraph Hill Boulevard
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 11
    hours: 'Apr-Oct Mo-Su 10:00-18:00; Nov-Mar Mo-Su 10:00-17:00; Jan 01,Dec 25 off; Nov Th[4] off'
    stepFree: none
    website: https://sfrecpark.org
    description: >-
      This fluted concrete column was raised on Telegraph Hill in 1933 with money left by Lillie
      Hitchcock Coit, a devoted patron of the city's firemen. A small lift goes up to a ring of
      arched windows that take in both bridges. The lobby is covered with Depression-era frescoes
      of Californian workers, left-wing enough to delay the opening. Wild parrots screech in the
      gardens below.
    highlights:
      - The 1934 murals
      - The view over the bay
    tips:
      - The ground-floor murals are free.
      - Walk down to the waterfront by the Filbert Steps.
  - id: san-francisco-north-beach
    name: North Beach
    category: nightlife
    kind: bars
    lat: 37.7987
    lon: -122.4075
    wide: true
    address: Columbus Avenue and Grant Avenue
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      There has been no beach here since the shoreline was filled in, but the old Italian quarter
      keeps its espresso bars, pizzerias and pavement tables. The Beat writers made it their home
      in the 1950s, and City Lights, the bookshop that published Howl, stays open into the evening
      beside Kerouac's haunt, Vesuvio. Upper Grant Avenue has small, scruffy saloons with live
      blues most nights.
    highlights:
      - City Lights bookshop
      - A drink upstairs at Vesuvio
      - Blues on Grant Avenue
    tips:
      - Bars ask for ID and some take only cash.
  - id: san-francisco-mission-district
    name: Mission District
    aliases:
      - The Mission
    category: food
    kind: restaurants
    lat: 37.7560
    lon: -122.4190
    wide: true
    address: Valencia Street, Mission Street and 24th Street
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-23:00'
    stepFree: partial
    description: >-
      The city's Latino quarter is also its sunniest, and the home of the foil-wrapped Mission
      burrito. Taquerías and Mexican bakeries line Mission and 24th Streets, while Valencia Street,
      a block over, has the newer restaurants, chocolate makers and bookshops. Political murals
      cover Balmy and Clarion Alleys from end to end. Take your lunch to the slope of Dolores Park,
      near the adobe mission church of 1791.
    highlights:
      - A Mission burrito
      - The murals of Balmy Alley
      - The skyline from Dolores Park
    tips:
      - Use 24th Street station, which is pleasanter than 16th Street.
  - id: san-francisco-painted-ladies
    name: Painted Ladies
    aliases:
      - Alamo Square
    category: architecture
    kind: building
    lat: 37.7762
    lon: -122.4328
    address: Steiner Street at Alamo Square
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Seven gabled wooden houses of the 1890s step down Steiner Street in pastel colours, with the
      towers of downtown rising directly behind them. The view from the grassy slope of Alamo
      Square has appeared on countless postcards and in the titles of the sitcom Full House. They
      are private homes, so it is a short stop, but the surrounding blocks have even more ornate
      Victorians.
    highlights:
      - The row with the skyline behind
      - The Westerfeld House at Fulton and Scott Streets
    tips:
      - The fronts face west, so come in the afternoon.
    wikidata: Q1418042
  - id: san-francisco-sfmoma
    name: San Francisco Museum of Modern Art
    aliases:
      - SFMOMA
    category: museums
    kind: gallery
    lat: 37.7857
    lon: -122.4011
    address: 151 Third Street
    visitMinutes: 135
    popularity: 3
    paid: true
    price: 30
    hours: 'Mo,Tu,Fr-Su 10:00-17:00; Th 12:00-20:00; We off; Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://www.sfmoma.org
    description: >-
      A rippling white extension of 2016 rises behind Mario Botta's brick original, giving seven
      floors of galleries. The strength is post-war American and German art, with whole rooms for
      Ellsworth Kelly, Agnes Martin, Warhol and Richter, and there is an important photography
      collection. Earlier treasures include Matisse's Woman with a Hat and Frida Kahlo's wedding
      portrait. It is spacious and seldom feels crowded.
    highlights:
      - Matisse's Woman with a Hat
      - The living wall on the sculpture terrace
    tips:
      - It is closed on Wednesdays; visitors aged 18 and under enter free.
    wikidata: Q913672
  - id: san-francisco-palace-of-fine-arts
    name: Palace of Fine Arts
    category: architecture
    kind: monument
    lat: 37.8029
    lon: -122.4484
    address: 3601 Lyon Street
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Su 06:00-21:00'
    stepFree: full
    description: >-
      Bernard Maybeck designed this rotunda and curving colonnade as a mock Roman ruin for the
      world's fair of 1915. It was meant to be temporary, but people liked it too much to pull it
      down, and it was recast in concrete in the 1960s. There is no art inside: you come to walk
      round the lagoon and look up at the weeping women on top of the columns.
    highlights:
      - The rotunda reflected in the lagoon
      - The view up into the dome
    tips:
      - Continue along Crissy Field for a level walk to the Golden Gate Bridge.
  - id: san-francisco-lands-end
    name: Lands End and Sutro Baths
    category: nature
    kind: hill
    lat: 37.7799
    lon: -122.5116
    wide: true
    address: 680 Point Lobos Avenue
    visitMinutes: 100
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.nps.gov/goga
    description: >-
      The north-western corner of the city is a stretch of wild cliff and wind-bent cypress. A
      trail of about two and a half kilometres follows the bed of an old railway, with the Golden
      Gate Bridge appearing round the bends. At the ocean end lie the flooded foundations of the
      Sutro Baths, a vast glass-roofed swimming hall of the 1890s that burned down in 1966.
    highlights:
      - The ruins of the baths at sunset
      - Bridge views from the Coastal Trail
    tips:
      - Keep to the path, as the cliffs crumble and waves sweep the rocks.
