id: melbourne
name: Melbourne
countryCode: AU
lat: -37.8150
lon: 144.9660
timeZone: Australia/Melbourne
summary: A city of trams, painted laneways and grand Victorian buildings that takes its coffee, food and sport very seriously.
signatureId: melbourne-flinders-street-station
roomPrices: { backpacker: 115, comfort: 230, luxury: 520 }
districts:
  - { name: City Centre, lat: -37.8140, lon: 144.9640 }
  - { name: Southbank, lat: -37.8230, lon: 144.9640 }
  - { name: Fitzroy, lat: -37.7990, lon: 144.9785 }
  - { name: Carlton, lat: -37.8000, lon: 144.9670 }
  - { name: St Kilda, lat: -37.8650, lon: 144.9780 }
  - { name: South Yarra, lat: -37.8390, lon: 144.9920 }
attractions:
  - id: melbourne-flinders-street-station
    name: Flinders Street Station
    category: architecture
    kind: building
    lat: -37.8181
    lon: 144.9669
    address: Flinders Street and Swanston Street
    visitMinutes: 15
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The mustard-yellow station with the green copper dome was finished in 1910 and runs for two
      blocks along the Yarra. A row of clocks over the entrance shows the next departure on each
      line, and meeting under the clocks has been a Melbourne habit for generations. It is a
      working suburban station with little to see inside, so admire it from across the junction as
      the trams go by.
    highlights:
      - The clocks above the steps
      - The floodlit front after dark
    tips:
      - Trams are free within the city centre zone, which includes this stop.
  - id: melbourne-federation-square
    name: Federation Square and ACMI
    aliases:
      - Federation Square
      - Fed Square
    category: architecture
    kind: square
    lat: -37.8179
    lon: 144.9690
    address: Swanston Street and Flinders Street
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://fedsquare.com
    description: >-
      Built over railway lines and opened in 2002, this sloping plaza of Kimberley sandstone is
      enclosed by buildings in a fractured skin of zinc, glass and stone that still divides
      opinion. Crowds gather at its big screen for major matches. Around it are three good free
      places: ACMI, a hands-on museum of film and games; the Ian Potter Centre for Australian art;
      and the Koorie Heritage Trust.
    highlights:
      - ACMI's Story of the Moving Image
      - Australian painting at the Ian Potter Centre
    tips:
      - The museums open from about 10:00 to 17:00.
    wikidata: Q923304
  - id: melbourne-laneways-and-arcades
    name: Laneways and Arcades
    aliases:
      - Degraves Street
      - Block Arcade
      - Royal Arcade
    category: neighbourhoods
    kind: cafe
    lat: -37.8163
    lon: 144.9652
    wide: true
    address: Degraves Street to Bourke Street Mall
    visitMinutes: 75
    popularity: 5
    paid: false
    hours: 'Mo-Sa 08:00-18:00; Su 09:00-17:00'
    stepFree: partial
    description: >-
      The service alleys between the city's broad streets have become its best feature. From the
      station, a nearly continuous route leads north through the café tables of Degraves Street and
      cramped Centre Place into the mosaic-floored Block Arcade of the 1890s. It ends in the Royal
      Arcade, where the giants Gog and Magog strike the hours. Go slowly and stop for at least one
      flat white.
    highlights:
      - Coffee in Centre Place
      - The Block Arcade's mosaic floor
      - Gog and Magog
    tips:
      - Many cafés shut by mid-afternoon.
  - id: melbourne-hosier-lane
    name: Hosier Lane
    category: neighbourhoods
    kind: street
    lat: -37.8165
    lon: 144.9691
    address: Hosier Lane, off Flinders Street
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Every reachable surface of this bluestone lane opposite Federation Square is covered in
      paint, down to the bins and drainpipes. Large murals, stencils and political jokes appear
      overnight and may be tagged over within days, so the quality depends on your luck. You will
      often see someone at work with a spray can. More lasting pieces are in AC/DC Lane and
      Duckboard Place, two blocks east.
    highlights:
      - The loop of Rutledge Lane
      - Murals high above the tags
    tips:
      - Come before 10:00 to have it to yourself.
  - id: melbourne-queen-victoria-market
    name: Queen Victoria Market
    category: food
    kind: market
    lat: -37.8076
    lon: 144.9568
    wide: true
    address: Elizabeth Street and Victoria Street
    visitMinutes: 90
    popularity: 5
    paid: false
    hours: 'Tu,Th,Fr 06:00-15:00; Sa 06:00-16:00; Su 09:00-16:00; Mo,We off; Jan 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://qvm.com.au
    description: >-
      Open since 1878, the market spreads over seven hectares of iron-roofed sheds on the northern
      edge of the centre. Skip the souvenirs and make for the Dairy Produce Hall of 1929, where
      marble counters sell cheese, olives, bratwurst and hot börek. Butchers and greengrocers shout
      down their prices towards closing time, and a van has been frying jam doughnuts outside since
      the 1950s.
    highlights:
      - The Dairy Produce Hall
      - Hot jam doughnuts
    tips:
      - It is shut by day on Mondays and Wednesdays.
      - A night market runs on Wednesday evenings in summer and winter.
  - id: melbourne-national-gallery-of-victoria
    name: National Gallery of Victoria
    aliases:
      - NGV International
    category: museums
    kind: gallery
    lat: -37.8226
    lon: 144.9689
    address: 180 St Kilda Road
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: full
    website: https://www.ngv.vic.gov.au
    description: >-
      Australia's oldest and most visited art museum keeps its international collection in a
      bluestone fortress of 1968, entered past a window of running water. A rich bequest bought it
      Tiepolo's Banquet of Cleopatra, Rembrandts and Blake watercolours, and there are fine Asian
      and design galleries too. Do as the locals do and lie on the carpet of the Great Hall to see
      its stained-glass ceiling.
    highlights:
      - Tiepolo's Banquet of Cleopatra
      - Leonard French's glass ceiling
      - Picasso's Weeping Woman
    tips:
      - The collection is free, but the big summer and winter shows need tickets.
    wikidata: Q1464509
  - id: melbourne-royal-botanic-gardens
    name: Royal Botanic Gardens
    category: nature
    kind: garden
    lat: -37.8302
    lon: 144.9796
    wide: true
    address: Birdwood Avenue, South Yarra
    visitMinutes: 100
    popularity: 5
    paid: false
    hours: 'Oct-Mar Mo-Su 07:30-19:30; Apr-Sep Mo-Su 07:30-17:30'
    stepFree: partial
    website: https://www.rbg.vic.gov.au
    description: >-
      William Guilfoyle landscaped these slopes above the Yarra from the 1870s with sweeping lawns,
      curving paths and a lake made from an old bend of the river. The result is among the most
      beautiful gardens of its century, with a shady fern gully, ancient river red gums and a
      reservoir disguised as a volcano and planted with succulents. Black swans and eels share the
      water.
    highlights:
      - Fern Gully
      - Guilfoyle's Volcano
      - Punting on the Ornamental Lake
    tips:
      - The guided Aboriginal heritage walk needs booking.
  - id: melbourne-shrine-of-remembrance
    name: Shrine of Remembrance
    category: history
    kind: monument
    lat: -37.8305
    lon: 144.9734
    address: Birdwood Avenue
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: partial
    website: https://www.shrine.org.au
    description: >-
      Victoria's memorial to its First World War dead was completed in 1934 on the model of the
      Mausoleum at Halicarnassus. It is aligned so that at eleven o'clock on 11 November a ray of
      sun crosses the word love on the Stone of Remembrance; a lamp repeats the effect every half
      hour. Galleries among the brick foundations cover Australians at war, and the balcony faces
      straight up the city.
    highlights:
      - The Ray of Light ceremony
      - The view from the balcony
      - A lifeboat from the Gallipoli landing
    tips:
      - It is five minutes' walk from the Botanic Gardens.
  - id: melbourne-melbourne-cricket-ground
    name: Melbourne Cricket Ground
    aliases:
      - MCG
    category: history
    kind: stadium
    lat: -37.8200
    lon: 144.9834
    address: Brunton Avenue, Yarra Park
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 38
    hours: 'Mo-Su 10:00-16:00; Dec 25 off'
    stepFree: partial
    website: https://www.mcg.org.au
    description: >-
      The first Test match was played here in 1877 and the 1956 Olympics followed; today the ground
      holds 100,000 people. Tours led by club volunteers go through the changing rooms and the
      members' Long Room and out to the edge of the turf. Better still is to come for a game,
      whether cricket in summer or Australian rules football from March to September, when seats
      are usually easy to get.
    highlights:
      - Standing at the boundary
      - The Long Room
      - The Australian Sports Museum
    tips:
      - Tours do not run on major event days.
  - id: melbourne-state-library-victoria
    name: State Library Victoria
    aliases:
      - State Library of Victoria
    category: architecture
    kind: library
    lat: -37.8098
    lon: 144.9652
    address: 328 Swanston Street
    visitMinutes: 50
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-18:00; Jan 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.slv.vic.gov.au
    description: >-
      One of the world's first free public libraries opened here in 1856. Its glory is the
      octagonal La Trobe Reading Room of 1913, six storeys high, where oak desks with green lamps
      radiate beneath a white dome. Balconies round it hold exhibitions on the history of books.
      The library also keeps the armour that the outlaw Ned Kelly wore at his last stand, beaten
      out of plough parts.
    highlights:
      - The reading room from level six
      - Ned Kelly's armour
    tips:
      - Take the lift to the top balcony for photographs without disturbing readers.
  - id: melbourne-old-melbourne-gaol
    name: Old Melbourne Gaol
    category: history
    kind: building
    lat: -37.8078
    lon: 144.9653
    address: 377 Russell Street
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 38
    hours: 'Mo-Su 10:00-17:00; Dec 25 off'
    stepFree: partial
    website: https://www.oldmelbournegaol.com.au
    description: >-
      Three tiers of cramped bluestone cells survive from the prison where 133 people were hanged,
      Ned Kelly among them in 1880. The gallows beam is still in place on the first landing. Each
      cell tells the story of one inmate, often with the plaster death mask made for phrenologists
      to study. It is a cold, grim and absorbing place, and rather strong for small children.
    highlights:
      - The gallows
      - Ned Kelly's death mask
    tips:
      - The upper tiers are reached only by steep iron stairs.
  - id: melbourne-melbourne-museum
    name: Melbourne Museum
    category: family
    kind: science
    lat: -37.8033
    lon: 144.9717
    address: 11 Nicholson Street, Carlton
    visitMinutes: 120
    popularity: 3
    paid: true
    price: 18
    hours: 'Mo-Su 09:00-17:00; Dec 25 off'
    stepFree: full
    website: https://museumsvictoria.com.au
    description: >-
      The state's museum of nature and history has a living forest growing through its middle and
      one of the most complete Triceratops skeletons ever found. Bunjilaka tells the story of
      Victoria's Aboriginal peoples in their own voices, and the stuffed racehorse Phar Lap still
      draws admirers. It faces the domed Royal Exhibition Building of 1880, where Australia's first
      parliament was opened, in Carlton Gardens.
    highlights:
      - Horridus the Triceratops
      - The First Peoples exhibition
      - Phar Lap
    tips:
      - Children enter free; tours of the Exhibition Building are booked separately.
    wikidata: Q1353869
  - id: melbourne-lygon-street
    name: Lygon Street
    aliases:
      - Little Italy
    category: food
    kind: restaurants
    lat: -37.8000
    lon: 144.9670
    wide: true
    address: Lygon Street, Carlton
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-23:00'
    evening: true
    stepFree: partial
    description: >-
      Italians who settled in Carlton after the war installed some of the city's first espresso
      machines here, and Melbourne's coffee habit followed. The street is still lined with
      trattorias, cake shops and gelaterias, their tables set out under Victorian verandas. The
      blocks north of Grattan Street are the better ones, with a well-loved bookshop and an
      art-house cinema to fill the time before dinner.
    highlights:
      - An evening gelato
      - Old delicatessens and pasticcerias
    tips:
      - Walk past any restaurant with a tout at the door.
  - id: melbourne-fitzroy
    name: Fitzroy
    category: nightlife
    kind: bars
    lat: -37.7985
    lon: 144.9785
    wide: true
    address: Brunswick Street, Gertrude Street and Smith Street
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:00-01:00'
    evening: true
    stepFree: partial
    description: >-
      Melbourne's first suburb has been a slum, a migrant quarter and an artists' colony, and is
      now its most reliable night out. Brunswick Street has the roof bars and live bands, Gertrude
      Street the wine bars and cocktails, and Smith Street the later, louder places. The back
      streets between them hide corner pubs among iron-lace terraces. Come before dark if you also
      want the vintage and record shops.
    highlights:
      - Wine bars on Gertrude Street
      - A band in a corner pub
    tips:
      - Take tram 11 or 86 from the centre, and tap on, as it is outside the free zone.
  - id: melbourne-st-kilda-beach
    name: St Kilda Beach and Pier
    category: beaches
    kind: beach
    lat: -37.8660
    lon: 144.9730
    wide: true
    address: Jacka Boulevard, St Kilda
    visitMinutes: 150
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The city's seaside since Victorian times lies on the calm water of Port Phillip Bay, half an
      hour by tram from the centre. The sand is ordinary, but around it are a palm-lined promenade,
      the gaping face of Luna Park with its 1912 roller coaster, and the cake shops of Acland
      Street. At dusk, little penguins come ashore on the breakwater at the end of the pier.
    highlights:
      - The penguin colony
      - Luna Park's entrance
      - Sunset over the bay
    tips:
      - Penguin viewing is free but needs a booking.
      - Avoid swimming for a day or two after heavy rain.
