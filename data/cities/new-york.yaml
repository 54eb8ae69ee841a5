id: new-york
name: New York
countryCode: US
lat: 40.7549
lon: -73.9840
timeZone: America/New_York
summary: Skyscrapers, great museums, Broadway and food from everywhere, packed onto islands that are best seen on foot.
signatureId: new-york-statue-of-liberty
roomPrices: { backpacker: 150, comfort: 320, luxury: 850 }
districts:
  - { name: Midtown, lat: 40.7570, lon: -73.9820 }
  - { name: Chelsea, lat: 40.7465, lon: -74.0014 }
  - { name: Greenwich Village, lat: 40.7336, lon: -74.0000 }
  - { name: SoHo, lat: 40.7233, lon: -74.0010 }
  - { name: Lower East Side, lat: 40.7180, lon: -73.9870 }
  - { name: Financial District, lat: 40.7075, lon: -74.0090 }
  - { name: Upper West Side, lat: 40.7870, lon: -73.9754 }
  - { name: Williamsburg, lat: 40.7170, lon: -73.9580 }
attractions:
  - id: new-york-statue-of-liberty
    name: Statue of Liberty and Ellis Island
    aliases:
      - Statue of Liberty
      - Liberty Island
      - Ellis Island
    category: history
    kind: monument
    lat: 40.6892
    lon: -74.0445
    address: Liberty Island; ferries leave from Castle Clinton, Battery Park
    visitMinutes: 240
    popularity: 5
    paid: true
    price: 26
    hours: 'Mo-Su 09:00-17:00; Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://www.nps.gov/stli
    description: >-
      Bartholdi's copper figure, a gift from France, has stood over the harbour since 1886 on a
      frame designed by Gustave Eiffel. One ferry ticket covers Liberty Island, where a museum
      holds the original torch, and Ellis Island, where some twelve million immigrants were
      processed. With security checks and queues the round trip takes half a day, and many people
      find the second island the more moving.
    highlights:
      - The original torch in the Statue of Liberty Museum
      - The vaulted Registry Room on Ellis Island
      - Lower Manhattan from the ferry's top deck
    tips:
      - Buy from Statue City Cruises, the only ferry that lands, and ignore ticket sellers in the park.
      - Crown tickets sell out months ahead; pedestal tickets also need reserving.
      - Take a morning boat if you want both islands.
    wikidata: Q9202
  - id: new-york-central-park
    name: Central Park
    category: nature
    kind: park
    lat: 40.7741
    lon: -73.9709
    wide: true
    address: 59th Street to 110th Street, Manhattan
    visitMinutes: 120
    popularity: 5
    paid: false
    hours: 'Mo-Su 06:00-01:00'
    stepFree: partial
    website: https://www.centralparknyc.org
    description: >-
      Almost every lake, meadow and wood in these 843 acres was shaped by hand, to a plan that
      Olmsted and Vaux drew up in 1858. The southern half holds the scenes familiar from films: the
      elm-lined Mall, the angel fountain at Bethesda Terrace and rowing boats under Bow Bridge.
      North of the reservoir the crowds fall away and it feels like a local park.
    highlights:
      - Bethesda Terrace and its tiled arcade
      - Bow Bridge and the wooded Ramble
      - The Imagine mosaic at Strawberry Fields
    tips:
      - The first two digits on most lamp posts give the nearest cross street.
      - Pedicabs often charge by the minute, so agree a total first.
    wikidata: Q160409
  - id: new-york-empire-state-building
    name: Empire State Building
    category: viewpoints
    kind: skyscraper
    lat: 40.7484
    lon: -73.9857
    address: 20 West 34th Street
    visitMinutes: 90
    popularity: 5
    paid: true
    price: 48
    hours: 'Mo-Su 10:00-23:00'
    stepFree: full
    website: https://www.esbnyc.com
    description: >-
      Raised in little more than a year and opened in 1931, this Art Deco tower was the tallest
      building in the world for four decades. The route to the lifts passes displays on the
      riveters and on King Kong. The open-air terrace on the 86th floor runs right round the
      building, with Manhattan's grid laid out below; the enclosed 102nd floor costs extra and adds
      little.
    highlights:
      - The open-air 86th-floor terrace
      - The gold and aluminium ceiling of the Fifth Avenue lobby
    tips:
      - Book a timed ticket; sunset slots cost more and go first.
      - Queues are shortest at opening and after 21:00. Hours shift with the season.
    wikidata: Q9188
  - id: new-york-metropolitan-museum-of-art
    name: Metropolitan Museum of Art
    aliases:
      - The Met
    category: museums
    kind: museum
    lat: 40.7794
    lon: -73.9632
    address: 1000 Fifth Avenue
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 30
    sharedTicket: met
    hours: 'Su-Tu,Th 10:00-17:00; Fr,Sa 10:00-21:00; We off; Jan 01,Dec 25 off; May Mo[1] off; Nov Th[4] off'
    stepFree: full
    website: https://www.metmuseum.org
    description: >-
      The largest art museum in the Americas stretches for four blocks along Central Park and
      covers five thousand years. It has a whole Egyptian temple behind a wall of glass, five
      Vermeers, rooms of Van Gogh and Degas, mounted knights in armour and a Chinese scholar's
      garden. Nobody sees it all in a day, so choose three or four departments and let the rest go.
    highlights:
      - The Temple of Dendur
      - European paintings at the top of the main staircase
      - Washington Crossing the Delaware in the American Wing
    tips:
      - It is closed on Wednesdays; Friday and Saturday evenings are calmer than afternoons.
      - The street-level entrance at 81st Street is step-free and usually quicker.
    wikidata: Q160236
  - id: new-york-times-square
    name: Times Square
    category: nightlife
    kind: square
    lat: 40.7573
    lon: -73.9859
    address: Broadway and Seventh Avenue, 42nd to 47th Street
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    evening: true
    stepFree: full
    website: https://www.timessquarenyc.org
    description: >-
      Where Broadway cuts across Seventh Avenue, the buildings are required to carry illuminated
      signs, and at midnight the pavement is nearly as bright as at noon. The square took its name
      from the New York Times, which moved here in 1904. It is loud, packed and lined with chain
      shops, but half an hour on the red steps after dark is something to do once.
    highlights:
      - The view from the red steps above the TKTS booth
      - Midnight Moment, when the screens show one artwork at 23:57
    tips:
      - Costumed characters expect payment for a photograph.
      - Walk west to Ninth Avenue for a better dinner.
    wikidata: Q11259
  - id: new-york-brooklyn-bridge
    name: Brooklyn Bridge
    category: architecture
    kind: bridge
    lat: 40.7057
    lon: -73.9964
    wide: true
    address: Walkway entrance at Centre Street, by City Hall Park
    visitMinutes: 50
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      When it opened in 1883 this was the longest suspension bridge in the world, and it cost its
      designer, John Roebling, his life. A wooden promenade runs above the traffic for well over a
      kilometre, through the pointed arches of two stone towers and a web of steel cables. The
      crossing gives the classic view of Lower Manhattan, with the Statue of Liberty small in the
      distance.
    highlights:
      - The cables converging on the Gothic arches
      - The skyline from the Brooklyn tower
    tips:
      - Cross before 09:00 for room to take photographs.
      - For Dumbo, take the first stairs down on the Brooklyn side.
    wikidata: Q125006
  - id: new-york-911-memorial-and-museum
    name: 9/11 Memorial & Museum
    aliases:
      - National September 11 Memorial & Museum
      - Ground Zero
    category: history
    kind: monument
    lat: 40.7115
    lon: -74.0134
    address: 180 Greenwich Street
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 36
    hours: 'We-Mo 09:00-19:00; Tu off'
    stepFree: full
    website: https://www.911memorial.org
    description: >-
      Water falls into two square voids on the footprints of the Twin Towers, edged with the names
      of the 2,983 people killed in the attacks of 2001 and 1993. The museum lies underneath, among
      the original foundations, and follows the day minute by minute through voicemail messages,
      twisted steel and a crushed fire engine. It is exact and harrowing, and may be too much for
      young children.
    highlights:
      - The two memorial pools
      - The slurry wall and the Last Column
      - The Survivor Tree
    tips:
      - The outdoor memorial is free and open daily; only the museum needs a timed ticket.
      - The museum opens on some Tuesdays in busy seasons.
    wikidata: Q1136137
  - id: new-york-top-of-the-rock
    name: Top of the Rock and Rockefeller Center
    aliases:
      - Rockefeller Center
      - 30 Rock
    category: viewpoints
    kind: skyscraper
    lat: 40.7591
    lon: -73.9794
    address: 30 Rockefeller Plaza
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 45
    hours: 'Mo-Su 08:00-24:00'
    stepFree: partial
    website: https://www.rockefellercenter.com
    description: >-
      Three terraces crown the main tower of Rockefeller Center, the limestone complex built
      through the Depression. This is the deck to choose if you want the Empire State Building in
      your picture, with Central Park spread out on the opposite side. The 70th floor has no glass
      in the way. At street level, the gilded Prometheus presides over a sunken plaza that becomes
      an ice rink in winter.
    highlights:
      - The Empire State Building seen head-on
      - Central Park from the north side
      - Prometheus and Atlas at street level
    tips:
      - Prices vary with the time slot; arrive an hour before sunset to see both day and night.
    wikidata: Q11277
  - id: new-york-museum-of-modern-art
    name: Museum of Modern Art
    aliases:
      - MoMA
    category: museums
    kind: gallery
    lat: 40.7614
    lon: -73.9776
    address: 11 West 53rd Street
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 30
    hours: 'Mo-Su 10:30-17:30; Fr 10:30-20:30; Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://www.moma.org
    description: >-
      Many of the pictures that define modern art hang on one floor here: Van Gogh's Starry Night,
      Picasso's Demoiselles d'Avignon, Matisse's Dance and a room of Monet's water lilies. The
      collection then runs downwards through Pollock and Warhol to the present, mixed with
      photography, film and design. Galleries are rehung often, and the walled sculpture garden
      makes a good pause halfway through.
    highlights:
      - The Starry Night
      - Monet's Water Lilies triptych
      - The sculpture garden
    tips:
      - Go straight to the fifth floor at opening and work down.
    wikidata: Q188740
  - id: new-york-american-museum-of-natural-history
    name: American Museum of Natural History
    aliases:
      - AMNH
    category: family
    kind: science
    lat: 40.7813
    lon: -73.9740
    address: 200 Central Park West
    visitMinutes: 150
    popularity: 4
    paid: true
    price: 37
    hours: 'Mo-Su 10:00-17:30; Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://www.amnh.org
    description: >-
      Dinosaurs fill the top floor, including a Tyrannosaurus and a titanosaur so long that its
      head pokes out of the room. Below are a life-size blue whale, halls of gems and meteorites,
      and the painted wildlife dioramas that have barely changed in generations. The cave-like
      Gilder Center, opened in 2023, adds live insects and butterflies. It is vast, and the best
      rainy day in town for children.
    highlights:
      - The fourth-floor fossil halls
      - The blue whale in the Hall of Ocean Life
      - The elephants in the Hall of African Mammals
    tips:
      - The planetarium show and the butterflies cost extra.
      - The Columbus Avenue entrance is often less crowded.
  - id: new-york-high-line
    name: High Line
    category: nature
    kind: park
    lat: 40.7480
    lon: -74.0048
    wide: true
    address: Gansevoort Street to West 34th Street
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Apr-Nov Mo-Su 07:00-22:00; Dec-Mar Mo-Su 07:00-20:00'
    stepFree: full
    website: https://www.thehighline.org
    description: >-
      A freight railway that once delivered meat to West Side warehouses is now a garden walk of
      just over two kilometres, nine metres above the street. Piet Oudolf's grasses and perennials
      grow between the old rails, and the path threads through buildings and past changing
      sculpture. It links the Meatpacking District with the glass towers of Hudson Yards, so it is
      a useful route as well as a sight.
    highlights:
      - The window over the traffic at Tenth Avenue and 17th Street
      - The large sculpture on the Spur at 30th Street
    tips:
      - The path is narrow and slow on weekend afternoons.
      - There are lifts at Gansevoort, 23rd and 30th Streets.
  - id: new-york-grand-central-terminal
    name: Grand Central Terminal
    aliases:
      - Grand Central Station
    category: architecture
    kind: building
    lat: 40.7527
    lon: -73.9772
    address: 89 East 42nd Street
    visitMinutes: 35
    popularity: 4
    paid: false
    hours: 'Mo-Su 05:15-02:00'
    stepFree: full
    website: https://grandcentralterminal.com
    description: >-
      Commuters stream across a marble hall under a blue-green ceiling painted with the
      constellations, which are famously back to front. The Beaux-Arts station opened in 1913 and
      was saved from redevelopment in the 1970s with the help of Jacqueline Kennedy Onassis. Watch
      the crowd from a balcony, then go down the ramps to the tiled vaults by the Oyster Bar, which
      carry a whisper from corner to corner.
    highlights:
      - The zodiac ceiling
      - The four-faced clock on the information booth
      - The whispering gallery
    tips:
      - Step outside on 42nd Street and look east for the Chrysler Building.
    wikidata: Q11290
  - id: new-york-broadway-theatre-district
    name: Broadway Theatre District
    aliases:
      - Broadway show
      - Theater District
    category: nightlife
    kind: theatre
    lat: 40.7586
    lon: -73.9873
    wide: true
    address: West 41st to West 54th Street
    visitMinutes: 165
    popularity: 4
    paid: true
    price: 130
    hours: 'Tu-Sa 18:30-23:00; We,Sa 14:00-23:00; Su 13:00-18:00; Mo off'
    evening: true
    stepFree: partial
    website: https://www.broadway.org
    description: >-
      About forty theatres crowd the side streets off Times Square, most of them ornate, tightly
      seated houses from the early twentieth century. Long-running musicals share the blocks with
      new plays and limited runs starring film actors. Seats are expensive and the price swings
      widely from show to show, but the standard of singing and staging is as high as you will find
      anywhere.
    highlights:
      - The marquees along West 44th and 45th Streets
      - Shubert Alley before curtain-up
    tips:
      - The TKTS booth at 47th Street sells same-day seats at up to half off.
      - Most shows start at 19:00 or 20:00 and many are dark on Mondays.
  - id: new-york-new-york-public-library
    name: New York Public Library
    aliases:
      - Stephen A. Schwarzman Building
      - Bryant Park
    category: architecture
    kind: library
    lat: 40.7532
    lon: -73.9822
    address: 476 Fifth Avenue
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: 'Mo,Th-Sa 10:00-18:00; Tu,We 10:00-20:00; Su off; Jan 01,Jul 04,Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://www.nypl.org
    description: >-
      Two marble lions, Patience and Fortitude, guard the steps of this research library of 1911.
      Its free Treasures gallery draws on the collection's rarest things, among them the stuffed
      toys that inspired Winnie-the-Pooh. Upstairs, the Rose Main Reading Room runs for nearly two
      blocks under a ceiling of painted clouds. Bryant Park, directly behind, has chairs on the
      lawn in summer and skating in winter.
    highlights:
      - The Rose Main Reading Room
      - The original Pooh and friends
      - Bryant Park
    tips:
      - The reading room admits sightseers only on tours or at set times; check before you go.
  - id: new-york-st-patricks-cathedral
    name: St Patrick's Cathedral
    category: architecture
    kind: church
    lat: 40.7585
    lon: -73.9760
    address: Fifth Avenue at 50th Street
    visitMinutes: 25
    popularity: 3
    paid: false
    hours: 'Mo-Su 06:30-20:45'
    stepFree: full
    website: https://saintpatrickscathedral.org
    description: >-
      James Renwick's white marble cathedral was so far uptown when it was begun in 1858 that
      people called it a folly. Its twin Gothic spires, a hundred metres high, now stand among
      office towers opposite Rockefeller Center. Inside are a long, pale nave, deep blue stained
      glass and banks of candles, and it makes a welcome quiet stop on a walk up Fifth Avenue.
    highlights:
      - The rose window above the organ
      - The Lady Chapel behind the altar
    tips:
      - Bags are checked at the door, and visitors keep to the back during Mass.
  - id: new-york-fifth-avenue
    name: Fifth Avenue
    category: shopping
    kind: shops
    lat: 40.7625
    lon: -73.9742
    wide: true
    address: Fifth Avenue, 49th to 59th Street
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Sa 10:00-19:00; Su 11:00-18:00'
    stepFree: full
    description: >-
      The ten blocks between Rockefeller Center and Central Park hold the city's grandest shops:
      Saks, Cartier in a converted mansion, Tiffany and Bergdorf Goodman, ending at the Plaza Hotel
      and Apple's glass cube. Ordinary high-street names fill the gaps. You need not buy anything
      to enjoy the walk, least of all in December, when the window displays draw crowds of their
      own.
    highlights:
      - Tiffany's flagship at 57th Street
      - Bergdorf Goodman's windows
    tips:
      - Price tags leave out sales tax, which is nearly 9 per cent.
    wikidata: Q109858
  - id: new-york-guggenheim-museum
    name: Guggenheim Museum
    aliases:
      - Solomon R. Guggenheim Museum
    category: museums
    kind: gallery
    lat: 40.7830
    lon: -73.9590
    address: 1071 Fifth Avenue
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 30
    hours: 'Mo-Su 10:30-17:30; Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://www.guggenheim.org
    description: >-
      Frank Lloyd Wright's white concrete spiral opened in 1959, six months after his death, and
      still looks like nothing else on Fifth Avenue. A single ramp winds up round the skylit
      rotunda and is usually given over to one temporary exhibition. Side galleries show Cézanne,
      Picasso and other early moderns. The building is the main exhibit, so look at what is on
      before paying.
    highlights:
      - The rotunda seen from the top of the ramp
      - The Thannhauser Collection
    tips:
      - Take the lift up and walk down.
      - The ramp may be shut between exhibitions.
    wikidata: Q201469
  - id: new-york-frick-collection
    name: The Frick Collection
    category: museums
    kind: palace
    lat: 40.7712
    lon: -73.9672
    address: 1 East 70th Street
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 30
    hours: 'We-Mo 10:30-17:30; Tu off; Jan 01,Jul 04,Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://www.frick.org
    description: >-
      The steel magnate Henry Clay Frick hung his Old Masters in his own Fifth Avenue mansion, and
      they are still shown among the furniture with hardly a label. There are three Vermeers,
      Holbein's Thomas More, Bellini's St Francis and a late Rembrandt self-portrait. A renovation
      finished in 2025 opened the family's upstairs rooms. It is small enough to see whole, and a
      relief after the Met.
    highlights:
      - Bellini's St Francis in the Desert
      - The Fragonard Room
      - The Garden Court
    tips:
      - Reserve a timed ticket.
      - Children under ten are not admitted.
    wikidata: Q682827
  - id: new-york-whitney-museum
    name: Whitney Museum of American Art
    category: museums
    kind: gallery
    lat: 40.7396
    lon: -74.0089
    address: 99 Gansevoort Street
    visitMinutes: 100
    popularity: 3
    paid: true
    price: 30
    hours: 'We-Mo 10:30-18:00; Fr 10:30-22:00; Tu off; Dec 25 off; Nov Th[4] off'
    stepFree: full
    website: https://whitney.org
    description: >-
      Renzo Piano's stack of steel decks stands between the Hudson and the southern end of the High
      Line. The subject is American art since 1900, with the largest holding anywhere of Edward
      Hopper and strong groups of O'Keeffe and Calder. Outdoor stairs link terraces that look
      across the Meatpacking District. Every second year much of the building goes to the Biennial,
      a much-argued survey of new work.
    highlights:
      - The Hoppers in the collection galleries
      - The outdoor terraces
    tips:
      - Friday evenings and visitors aged 25 or under are free, with a booking.
    wikidata: Q639791
  - id: new-york-chelsea-market
    name: Chelsea Market
    category: food
    kind: market
    lat: 40.7424
    lon: -74.0061
    address: 75 Ninth Avenue
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 08:00-21:00'
    stepFree: full
    website: https://www.chelseamarket.com
    description: >-
      The Oreo was first baked in this former Nabisco factory, which fills a whole block beside the
      High Line. A crooked brick passage, with the old pipes and girders left showing, runs past
      dozens of counters selling tacos, lobster rolls, hand-pulled noodles and brownies. It is no
      secret and seats are scarce at lunchtime, but the cooking is good and a group can all eat
      differently.
    highlights:
      - Tacos and lobster rolls on the main concourse
      - The quieter food shops downstairs
    tips:
      - Arrive before 12:30, or carry lunch up to the High Line.
  - id: new-york-greenwich-village
    name: Greenwich Village
    aliases:
      - West Village
      - Washington Square Park
    category: neighbourhoods
    kind: street
    lat: 40.7320
    lon: -74.0005
    wide: true
    address: Washington Square and Bleecker Street
    visitMinutes: 90
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Manhattan's grid breaks down here into crooked, tree-lined streets of brick houses and front
      stoops. Start with the buskers and chess players by the arch in Washington Square, follow
      MacDougal Street, where Bob Dylan played his first New York sets, then wander west. The
      Stonewall Inn on Christopher Street saw the 1969 uprising that galvanised the gay rights
      movement, and basement jazz clubs still fill nightly.
    highlights:
      - Washington Square Arch
      - The Stonewall Inn
      - Grove, Bedford and Commerce Streets
    tips:
      - Book ahead for evening sets at the Village Vanguard or the Comedy Cellar.
  - id: new-york-soho
    name: SoHo
    aliases:
      - Cast Iron District
    category: shopping
    kind: shops
    lat: 40.7233
    lon: -74.0010
    wide: true
    address: Greene Street and Broadway, south of Houston Street
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 11:00-19:00'
    stepFree: partial
    description: >-
      The blocks south of Houston Street have the world's greatest concentration of cast-iron
      façades, put up as warehouses and showrooms in the later nineteenth century. Artists took
      over the empty lofts in the 1960s and fashion labels followed. Broadway has the big chains
      and the crush; the stone-paved side streets, hung with fire escapes, have the designer shops
      and the better architecture.
    highlights:
      - The iron fronts along Greene Street
      - The Haughwout Building at Broadway and Broome Street
    tips:
      - Few shops open before 11:00; weekdays are far less crowded.
  - id: new-york-chinatown-and-little-italy
    name: Chinatown and Little Italy
    category: food
    kind: restaurants
    lat: 40.7163
    lon: -73.9980
    wide: true
    address: Mott Street and Mulberry Street
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:00-22:00'
    stepFree: partial
    description: >-
      Fish stalls, bakeries and dumpling counters spill onto the pavements round Mott Street, in a
      quarter that has been Chinese since the 1870s and remains one of the cheapest places to eat
      in Manhattan. Older residents play cards and music in Columbus Park. North of Canal Street,
      Little Italy has shrunk to a few touristy blocks of Mulberry Street, best kept for coffee and
      cannoli.
    highlights:
      - The sharp bend of Doyers Street
      - Dim sum and soup dumplings
      - The old Italian grocers on Grand Street
    tips:
      - Carry cash, since many small places take no cards.
  - id: new-york-tenement-museum
    name: Tenement Museum
    aliases:
      - Lower East Side Tenement Museum
    category: history
    kind: museum
    lat: 40.7188
    lon: -73.9900
    address: 103 Orchard Street
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 30
    hours: 'Mo-Su 10:00-17:00; Jan 01,Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://www.tenement.org
    description: >-
      The flats at 97 Orchard Street were shut up in 1935 and found half a century later almost
      untouched. Guides now lead small groups through these and a neighbouring building, where
      cramped rooms have been refurnished as the homes of real Irish, German, Jewish, Italian,
      Puerto Rican and Chinese families. Each tour tells one or two of their stories, and picks up
      where Ellis Island leaves off.
    highlights:
      - A garment workshop in a family's front room
      - Layers of old wallpaper in the unrestored flats
    tips:
      - Entry is by guided tour only, so book ahead.
      - Most tours involve steep stairs.
  - id: new-york-lower-east-side-bars
    name: Lower East Side and East Village bars
    category: nightlife
    kind: bars
    lat: 40.7215
    lon: -73.9877
    wide: true
    address: Ludlow Street, Orchard Street and Avenue A
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      The old immigrant streets on either side of Houston Street now have the densest run of bars
      in Manhattan. Ludlow and Orchard are young and noisy, with small music rooms and cocktail
      dens behind unmarked doors; the East Village, to the north, keeps its dive bars and late
      noodle shops. Many people begin with a pastrami sandwich at Katz's, which traces its history
      back to 1888.
    highlights:
      - Live bands around Ludlow Street
      - Dive bars near Tompkins Square
    tips:
      - The drinking age is 21 and doormen ask everyone for ID, so bring your passport.
      - Tip a dollar or two a drink.
  - id: new-york-wall-street
    name: Wall Street
    aliases:
      - New York Stock Exchange
      - Charging Bull
    category: history
    kind: street
    lat: 40.7069
    lon: -74.0107
    wide: true
    address: Wall Street at Broad Street
    visitMinutes: 45
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      Named after the stockade that once marked the edge of Dutch New Amsterdam, this short,
      shadowed street can be walked in ten minutes. The columned Stock Exchange faces Federal Hall,
      on the spot where George Washington took the oath as first president. Trinity Church closes
      the view, with Alexander Hamilton in its graveyard, and the bronze Charging Bull stands a few
      blocks down Broadway.
    highlights:
      - The Stock Exchange façade and Fearless Girl
      - Hamilton's grave at Trinity Church
      - Charging Bull at Bowling Green
    tips:
      - The Stock Exchange is closed to visitors.
      - Come early to avoid the queue for photographs with the bull.
  - id: new-york-one-world-observatory
    name: One World Observatory
    aliases:
      - One World Trade Center
      - Freedom Tower
    category: viewpoints
    kind: skyscraper
    lat: 40.7130
    lon: -74.0132
    address: 117 West Street
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 44
    hours: 'Mo-Su 09:00-21:00'
    stepFree: full
    website: https://www.oneworldobservatory.com
    description: >-
      The tallest building in the United States reaches a symbolic 1,776 feet at the tip of its
      spire. Lifts climb to the 102nd floor in 47 seconds while their walls show five centuries of
      the city growing up around you. The deck is wholly behind glass, which suits cold days, and
      it has the best high view of the harbour, the bridges and the Statue of Liberty.
    highlights:
      - The time-lapse lift ride
      - The view south over the harbour
    tips:
      - The top is often in cloud on wet days, so check visibility before booking.
  - id: new-york-summit-one-vanderbilt
    name: Summit One Vanderbilt
    category: viewpoints
    kind: skyscraper
    lat: 40.7530
    lon: -73.9785
    address: 45 East 42nd Street
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 47
    hours: 'Mo-Su 09:00-24:00'
    stepFree: full
    website: https://summitov.com
    description: >-
      Half observation deck and half art installation, these floors high above Grand Central are
      lined with mirrors, so that the skyline and the other visitors repeat without end. One room
      is full of drifting silver balloons, and glass boxes jut out over Madison Avenue. It gives
      the closest look at the Chrysler Building's steel crown, and suits people who like taking
      pictures more than those seeking quiet.
    highlights:
      - The two-storey mirrored hall
      - The Chrysler Building from above
    tips:
      - Wear trousers or shorts, as the floors are mirrors, and bring sunglasses by day.
      - It closes on some Tuesdays in quiet months.
  - id: new-york-staten-island-ferry
    name: Staten Island Ferry
    category: viewpoints
    kind: boat
    lat: 40.7013
    lon: -74.0131
    address: Whitehall Terminal, 4 Whitehall Street
    visitMinutes: 70
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      The big orange commuter boats cross the harbour all day and all night, and charge nothing.
      The 25-minute run passes Governors Island and the Statue of Liberty, not close but near
      enough for a photograph, while the towers of Lower Manhattan shrink astern. Everyone must get
      off at St George, where most visitors simply walk round the terminal and board the next boat
      back.
    highlights:
      - The Statue of Liberty from the right-hand side going out
      - The skyline on the return at dusk
    tips:
      - No ticket exists, so ignore anyone selling one.
      - Boats leave at least every half hour; avoid the weekday rush.
  - id: new-york-dumbo
    name: Dumbo and Brooklyn Bridge Park
    aliases:
      - Brooklyn Heights Promenade
    category: neighbourhoods
    kind: harbour
    lat: 40.7033
    lon: -73.9896
    wide: true
    address: Washington Street and Water Street, Brooklyn
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mo-Su 06:00-01:00'
    stepFree: partial
    website: https://www.brooklynbridgepark.org
    description: >-
      The name stands for Down Under the Manhattan Bridge Overpass, a pocket of brick warehouses
      and stone-paved streets on the Brooklyn shore. Old cargo piers have become a long waterside
      park that faces straight across to the Financial District. There is a carousel of 1922 in a
      glass pavilion, well-known pizza, and a short climb to the brownstones and promenade of
      Brooklyn Heights.
    highlights:
      - The Manhattan Bridge framed by Washington Street
      - Jane's Carousel
      - Sunset from Pebble Beach
    tips:
      - Return to Manhattan by NYC Ferry instead of recrossing the bridge.
  - id: new-york-williamsburg
    name: Williamsburg
    category: nightlife
    kind: bars
    lat: 40.7180
    lon: -73.9580
    wide: true
    address: Bedford Avenue and Wythe Avenue, Brooklyn
    visitMinutes: 150
    popularity: 3
    paid: false
    hours: 'Mo-Su 17:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      One subway stop from Manhattan, Brooklyn's former sugar-refining waterfront has turned into a
      district of restaurants, record shops, concert halls and hotel roof bars. It is more polished
      and expensive than its bohemian reputation suggests, but still an easy night out. Begin at
      Domino Park, under the old refinery, as the sun goes down behind the skyline, then work
      inland towards Bedford Avenue.
    highlights:
      - Domino Park at sunset
      - Roof bars along Wythe Avenue
    tips:
      - Take the L train to Bedford Avenue, and bring photo ID.
  - id: new-york-harlem
    name: Harlem
    aliases:
      - Apollo Theater
    category: neighbourhoods
    kind: music
    lat: 40.8090
    lon: -73.9480
    wide: true
    address: 125th Street and Malcolm X Boulevard
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The capital of Black American culture in the 1920s still has its broad avenues, big churches
      and some of the handsomest terraces in the city. Busy 125th Street passes the Apollo Theater,
      where Ella Fitzgerald won an amateur night as a teenager. Walk north to the houses of
      Strivers' Row, stop for fried chicken on Malcolm X Boulevard, and stay on for jazz in the
      evening.
    highlights:
      - Strivers' Row on West 138th and 139th Streets
      - Soul food on Malcolm X Boulevard
    tips:
      - 'Sunday gospel services are worship: dress neatly and stay to the end.'
  - id: new-york-met-cloisters
    name: The Met Cloisters
    category: museums
    kind: castle
    lat: 40.8649
    lon: -73.9317
    address: 99 Margaret Corbin Drive, Fort Tryon Park
    visitMinutes: 120
    popularity: 2
    paid: true
    price: 30
    sharedTicket: met
    hours: 'Th-Tu 10:00-17:00; We off; Jan 01,Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://www.metmuseum.org
    description: >-
      Pieces of several French monasteries were shipped across the Atlantic and built into this
      hilltop museum at the northern tip of Manhattan, which opened in 1938. It holds much of the
      Met's medieval collection, including the Unicorn Tapestries and the Mérode Altarpiece. Herb
      gardens grow within the arcades, and with the wooded cliffs of the Hudson opposite, the city
      seems a long way off.
    highlights:
      - The Unicorn Tapestries
      - The Cuxa Cloister garden
    tips:
      - A Met ticket covers both sites on the same day.
  - id: new-york-intrepid-museum
    name: Intrepid Museum
    aliases:
      - Intrepid Sea-Air-Space Museum
    category: family
    kind: boat
    lat: 40.7646
    lon: -73.9996
    address: Pier 86, West 46th Street
    visitMinutes: 150
    popularity: 2
    paid: true
    price: 38
    hours: 'Mo-Su 10:00-17:00; Dec 25 off; Nov Th[4] off'
    stepFree: partial
    website: https://intrepidmuseum.org
    description: >-
      An aircraft carrier that survived kamikaze strikes in the Second World War is moored in the
      Hudson with jets and helicopters parked along its flight deck. You can climb to the bridge,
      look into the crew's quarters and squeeze through the missile submarine Growler alongside.
      The prototype space shuttle Enterprise has its own pavilion, and a British Airways Concorde
      stands on the pier.
    highlights:
      - The space shuttle Enterprise
      - The submarine Growler
    tips:
      - Do the submarine first, before its queue builds.
  - id: new-york-coney-island
    name: Coney Island
    category: beaches
    kind: funfair
    lat: 40.5730
    lon: -73.9790
    wide: true
    address: Riegelmann Boardwalk, Brooklyn
    visitMinutes: 180
    popularity: 2
    paid: false
    hours: 'Mo-Su 06:00-01:00'
    stepFree: partial
    description: >-
      An hour's subway ride from Midtown ends at the Atlantic, with a wide sandy beach, a long
      boardwalk and a cheerfully battered funfair. The Wonder Wheel has turned since 1920 and the
      wooden Cyclone has rattled its riders since 1927. Eat a hot dog at the original Nathan's,
      then walk east to Russian-speaking Brighton Beach. In winter the rides are shut and the place
      is bleak.
    highlights:
      - The Cyclone roller coaster
      - The Wonder Wheel
    tips:
      - Rides are paid for separately and run daily only in summer, the one season with lifeguards.
  - id: new-york-union-square-greenmarket
    name: Union Square Greenmarket
    category: food
    kind: market
    lat: 40.7368
    lon: -73.9903
    address: Union Square West at East 17th Street
    visitMinutes: 40
    popularity: 2
    paid: false
    hours: 'Mo,We,Fr,Sa 08:00-18:00'
    stepFree: full
    website: https://www.grownyc.org
    description: >-
      Farmers from the Hudson Valley, Long Island and New Jersey have been driving their produce to
      this square since 1976, and the city's chefs come early to shop. Stalls sell only what is
      grown, caught or made in the region: apples, cider doughnuts, maple syrup, cheese and bread.
      It is a good place to put together a picnic, with the Strand bookshop two blocks south.
    tips:
      - Saturday has the most stalls, and autumn the best produce.
